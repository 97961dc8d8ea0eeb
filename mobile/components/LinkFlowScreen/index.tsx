import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { Screen } from '@/components/Kit/Screen';
import { EmptyState } from '@/components/Kit/States';
import { usePortfolio } from '@/lib/hooks/usePortfolio';
import { LinkFlow } from './LinkFlow';

export function LinkFlowScreen(): ReactElement {
  const { relink } = useLocalSearchParams<{ relink?: string }>();
  const title = relink ? 'Re-link' : 'Link account';
  if (usePortfolio().canEdit) return <LinkFlow title={title} relinkId={relink} />;
  return (
    <Screen title={title} leading="close">
      <EmptyState
        icon="lock-closed-outline"
        title="Viewers cannot link accounts"
        message="Ask an owner or an editor of this portfolio."
      />
    </Screen>
  );
}
