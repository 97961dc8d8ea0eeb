import { formatCount } from '@family-office/core/format/amounts';
import { formatPeriod } from '@family-office/core/format/dates';
import type { Report, ReportGroup } from '@family-office/core/schemas/reports';
import type { View as SavedView } from '@family-office/core/schemas/views';
import { dimensionNoun } from '@family-office/core/views/labels';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Amount } from '@/components/Figures/Amount';
import { Button } from '@/components/Kit/Button';
import { Card } from '@/components/Kit/Card';
import { Text } from '@/components/Kit/Text';
import { FactLine } from '@/components/Widget/FactLine';
import { FigureRow } from '@/components/Widget/FigureRow';
import { GroupRow } from '@/components/Widget/GroupRow';
import { Headline } from '@/components/Widget/Headline';
import { WorkingsButton } from '@/components/Workings/WorkingsButton';
import { useStateFor } from '@/lib/hooks/useStateFor';
import { drillHref, rowTargetOf } from '@/lib/reports/drillTarget';
import { groupsInOrder, noteOnTotal } from '@/lib/reports/groups';
import { periodAt } from '@/lib/reports/periods';
import { ShareBar } from './ShareBar';
import { styles } from './style';

const GROUPS_AT_FIRST = 10;
const GROUPS_AT_A_TIME = 50;

interface BreakdownProps {
  settings: SavedView;
  report: Report;
  index: number;
  mostRows: number;
}

/** The selected period's groups and total. Each row opens what is behind it. */
export function Breakdown({ settings, report, index, mostRows }: BreakdownProps): ReactElement | null {
  const [limit, setLimit] = useStateFor(settings.id, GROUPS_AT_FIRST);
  const period = periodAt(report, index);
  const { total } = period;
  if (total.value === null) return null;

  const { groupBy, widgetType, currency } = report;
  const showsReturns = widgetType === 'performance';
  const groups = groupsInOrder(report, period);
  const open = (group?: ReportGroup): void =>
    router.push(drillHref(rowTargetOf(settings, report, index, group)));
  const isWhole = Math.min(groups.length, limit) < mostRows;
  const note = isWhole && noteOnTotal(report, period);
  const periodName = formatPeriod(period.start, report.period);

  const ending = isWhole && (
    <>
      {groups.length > limit && (
        <Button
          variant="text"
          label={`Show more (${groups.length - limit})`}
          onPress={() => setLimit(limit + GROUPS_AT_A_TIME)}
        />
      )}
      {groupBy && groups.length === 0 && total.count > 0 && (
        <Text variant="caption">This period’s groups show once the server answers.</Text>
      )}
      <View style={groups.length > 0 && styles.total}>
        <FigureRow
          title="Total"
          subtitle={
            <FactLine>
              {showsReturns && (
                <Amount variant="caption" form="whole" value={total.value} currency={currency} />
              )}
              {formatCount(total.count, report.coverage.unit)}
            </FactLine>
          }
          figure={<Headline variant="heading" exact report={report} figures={total} />}
          onPress={() => open()}
        />
      </View>
      {note && <Text variant="caption">{note}</Text>}
      <WorkingsButton
        target={rowTargetOf(settings, report, index)}
        figures={total}
        window={period}
        rates={period.rates}
      />
    </>
  );

  return (
    <Card
      testID="breakdown"
      title={groupBy ? `By ${dimensionNoun(groupBy)}` : 'In total'}
      accessory={
        <Text variant="caption">
          {showsReturns && groups.length > 1 ? `${periodName} · best first` : periodName}
        </Text>
      }
      style={styles.table}
    >
      <ShareBar report={report} period={period} />
      {groupBy &&
        groups.slice(0, Math.min(limit, mostRows)).map((group, place) => (
          <GroupRow
            // By place, so that another period or view redraws the rows and does not replace them.
            key={place}
            report={report}
            groupBy={groupBy}
            group={group}
            exact
            onPress={() => open(group)}
          />
        ))}
      {ending}
    </Card>
  );
}
