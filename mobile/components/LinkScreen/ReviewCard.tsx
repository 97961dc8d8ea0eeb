import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Card } from '@/components/Kit/Card';
import { Text } from '@/components/Kit/Text';
import { ImportedRowLine } from '@/components/Linking/ImportedRowLine';
import { useCanChangeLinks } from '@/lib/hooks/useLink';
import { usePortfolio } from '@/lib/hooks/usePortfolio';
import { useGetRowsToReviewQuery } from '@/store/endpoints/importedRows';

export function ReviewCard({ linkId }: { linkId: string }): ReactElement | null {
  const { currentData: page } = useGetRowsToReviewQuery({ portfolioId: usePortfolio().id, linkId });
  const canChange = useCanChangeLinks();
  if (!page?.items.length) return null;
  return (
    <Card title="Up for review">
      <Text variant="caption">
        Large amounts that count as income or spending. Were they moves within the family’s wealth?
      </Text>
      {page.items.map((row) => (
        <ImportedRowLine
          key={row.id}
          row={row}
          onPress={
            canChange
              ? () => router.push({ pathname: '/links/transaction', params: { id: row.id } })
              : undefined
          }
        />
      ))}
      {page.nextCursor && <Text variant="caption">More follow as you clear these.</Text>}
    </Card>
  );
}
