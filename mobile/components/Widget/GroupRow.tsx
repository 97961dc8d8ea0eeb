import type { Report, ReportGroup } from '@family-office/core/schemas/reports';
import type { GroupBy } from '@family-office/core/schemas/widgets';
import type { ReactElement } from 'react';
import { Amount } from '@/components/Figures/Amount';
import { Percent } from '@/components/Figures/Percent';
import { RoundIcon } from '@/components/Kit/RoundIcon';
import { useIsNarrow } from '@/lib/hooks/useIsNarrow';
import { groupAppearance } from '@/lib/reports/groups';
import { sinceText } from '@/lib/reports/periods';
import { Dot } from './Dot';
import { FactLine } from './FactLine';
import { FigureRow } from './FigureRow';

interface GroupRowProps {
  report: Report;
  groupBy: GroupBy;
  group: ReportGroup;
  /** Shows the cents, so that a table's rows add up to its total. */
  exact?: boolean;
  onPress?: () => void;
}

export function GroupRow({ report, groupBy, group, exact, onPress }: GroupRowProps): ReactElement {
  const { icon, color } = groupAppearance(group, groupBy);
  const isNarrow = useIsNarrow();
  const amount = { value: group.value, currency: report.currency };

  if (report.widgetType === 'performance') {
    return (
      <FigureRow
        leading={<Dot color={color} />}
        title={group.label}
        subtitle={
          <FactLine>
            <Amount {...amount} variant="caption" form="whole" />
            {group.since && sinceText(group.since)}
          </FactLine>
        }
        figure={<Percent variant="heading" signed value={group.return ?? null} />}
        onPress={onPress}
      />
    );
  }
  return (
    <FigureRow
      leading={isNarrow ? <Dot color={color} /> : <RoundIcon name={icon} color={color} size={36} />}
      title={group.label}
      figure={<Amount {...amount} variant="heading" form={exact ? 'exact' : 'whole'} />}
      note={group.share !== null && <Percent variant="caption" decimals={1} value={group.share} />}
      onPress={onPress}
    />
  );
}
