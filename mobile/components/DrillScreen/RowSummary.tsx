import { PERIOD_COUNT } from '@family-office/core/calendar/periods';
import type { HoldingsDrill } from '@family-office/core/schemas/drillDowns';
import { router } from 'expo-router';
import { memo } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Kit/Button';
import { Card } from '@/components/Kit/Card';
import { Text } from '@/components/Kit/Text';
import { Headline } from '@/components/Widget/Headline';
import { WarningNotices } from '@/components/Widget/WarningNotices';
import { WorkingsButton } from '@/components/Workings/WorkingsButton';
import { editorHref } from '@/lib/editorHref';
import { useAmountText } from '@/lib/hooks/useAmountText';
import { draftOfRow, type DrillTarget } from '@/lib/reports/drillTarget';
import { periodTitle } from '@/lib/reports/periods';
import { styles } from './style';

export type OpenedRow = Omit<HoldingsDrill, 'items' | 'nextCursor'>;

export const RowSummary = memo(function RowSummary({ target, row }: { target: DrillTarget; row: OpenedRow }) {
  const amountText = useAmountText();
  const { view, periodIndex } = target;
  const { total, currency, filters } = row;
  const window = { start: row.start, since: total.since ?? null, toDate: periodIndex === PERIOD_COUNT - 1 };

  return (
    <>
      <Card testID="opened-row" style={styles.summary}>
        <Text variant="label">{periodTitle(window, view.period)}</Text>
        <Headline testID="row-figure" variant="figure" exact report={view} figures={total} />
        {view.widgetType === 'performance' && (
          <Text variant="caption">
            Value {amountText(total.value, currency)} · gain{' '}
            {amountText(total.gain ?? null, currency, { signed: true })}
          </Text>
        )}
        <View style={styles.links}>
          <WorkingsButton target={target} figures={total} window={row} rates={row.rates} />
          {filters && (
            <Button
              variant="text"
              label="Save as a view"
              onPress={() => router.push(editorHref({ draft: draftOfRow(target, filters) }))}
            />
          )}
        </View>
      </Card>
      <WarningNotices warnings={row.warnings} />
    </>
  );
});
