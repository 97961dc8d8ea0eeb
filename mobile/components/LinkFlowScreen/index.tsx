import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { EditorsOnly } from '@/components/Data/EditorsOnly';
import { LinkFlow } from './LinkFlow';

export function LinkFlowScreen(): ReactElement {
  const { relink } = useLocalSearchParams<{ relink?: string }>();
  const title = relink ? 'Re-link' : 'Link account';
  return (
    <EditorsOnly title={title}>
      <LinkFlow title={title} relinkId={relink} />
    </EditorsOnly>
  );
}
