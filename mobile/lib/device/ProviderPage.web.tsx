import { useEffect, useRef, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { Card } from '@/components/Kit/Card';
import { EmptyState } from '@/components/Kit/States';
import { readHandoff, type ProviderPageProps } from '@/lib/linking/handoff';

const WINDOW_SIZE = 'popup,width=440,height=760';

/** Banks refuse frames, so the page gets a window. Browsers open one only for a tap. */
export function ProviderPage({ url, onHandoff }: ProviderPageProps): ReactElement {
  const opened = useRef<Window | null>(null);

  useEffect(() => {
    function hear({ source, data, origin }: MessageEvent): void {
      const handoff = source && source === opened.current && readHandoff(data, origin, url);
      if (!handoff) return;
      opened.current?.close();
      onHandoff?.(handoff);
    }
    window.addEventListener('message', hear);
    return () => window.removeEventListener('message', hear);
  }, [url, onHandoff]);

  function open(): void {
    opened.current?.close();
    opened.current = window.open(url, '_blank', onHandoff ? WINDOW_SIZE : `${WINDOW_SIZE},noopener`);
  }

  return (
    <ScrollView>
      <Card>
        <EmptyState
          icon="shield-checkmark-outline"
          title="Sign in at your bank"
          message={`Its page opens in a new window${onHandoff ? '' : ' and ends with a token to paste below'}. This app never sees your password, and cannot move money.`}
          action={{ label: 'Continue to sign-in', onPress: open }}
        />
      </Card>
    </ScrollView>
  );
}
