import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { WebView } from 'react-native-webview';
import { ErrorState } from '@/components/Kit/States';
import { readHandoff, type ProviderPageProps } from '@/lib/linking/handoff';
import { colors, radius } from '@/lib/theme';

/** The provider's own page. No script is injected, and its cookies do not outlive it. */
export function ProviderPage({ url, onHandoff }: ProviderPageProps): ReactElement {
  return (
    <View style={styles.frame}>
      <WebView
        testID="provider-page"
        source={{ uri: url }}
        incognito
        startInLoadingState
        onMessage={
          onHandoff &&
          (({ nativeEvent }) => {
            const handoff = readHandoff(nativeEvent.data, nativeEvent.url, url);
            if (handoff) onHandoff(handoff);
          })
        }
        renderError={() => (
          <View style={styles.cover}>
            <ErrorState
              title="The provider's page did not load"
              message="Nothing was added. Try “Open in browser”, or come back later."
            />
          </View>
        )}
        style={styles.page}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
  page: { backgroundColor: colors.card },
  cover: { ...StyleSheet.absoluteFillObject, backgroundColor: colors.card },
});
