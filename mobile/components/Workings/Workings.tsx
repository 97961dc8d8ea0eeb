import { formatDay } from '@family-office/core/format/dates';
import type { DayRange } from '@family-office/core/calendar/periods';
import type { Figures, RatesUsed } from '@family-office/core/schemas/reports';
import type { WidgetType } from '@family-office/core/schemas/widgets';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Amount } from '@/components/Figures/Amount';
import { Percent } from '@/components/Figures/Percent';
import { Text } from '@/components/Kit/Text';
import { useMeasuredRow } from '@/lib/hooks/useMeasuredRow';
import type { DrillTarget } from '@/lib/reports/drillTarget';
import { sumsOf, type WorkingLine } from '@/lib/reports/workings';
import { colors, radius, spacing } from '@/lib/theme';

const VALUES_RULE = 'at its latest valuation, converted at the latest rate on or before that valuation.';
const TRANSACTIONS_RULE =
  'dated in the period, less refunds, each converted at the latest rate on or before its date.';

const RULES: Record<WidgetType, string> = {
  net_worth: `Each holding or debt counts ${VALUES_RULE}`,
  market_value: `Each holding or debt counts ${VALUES_RULE}`,
  cash: `Each cash holding counts ${VALUES_RULE}`,
  performance:
    'Simple Dietz: the gain, divided by the start value plus half of the flows and opening balances. It is n/a when that sum is zero or less.',
  income: `All income ${TRANSACTIONS_RULE}`,
  expenses: `All expenses ${TRANSACTIONS_RULE}`,
};

export interface WorkingsProps {
  target: DrillTarget;
  figures: Figures;
  window: DayRange;
  rates: RatesUsed[];
}

const daysText = (from: string, to: string): string =>
  from === to ? formatDay(to) : `${formatDay(from)} – ${formatDay(to)}`;

export function Workings({ target, figures, window, rates }: WorkingsProps): ReactElement {
  const { widgetType, currency } = target.view;
  const measured = useMeasuredRow(target);
  const amountLine = ({ value, signed, ...words }: WorkingLine, isResult = false): ReactElement => (
    <Line key={words.label} {...words} isResult={isResult}>
      <Amount medium={isResult} tone="primary" signed={signed} value={value} currency={currency} />
    </Line>
  );

  return (
    <>
      <Text variant="label">
        {target.label} · {daysText(figures.since ?? window.start, window.end)}
      </Text>
      {sumsOf(widgetType, figures, measured).map(({ terms, result }) => (
        <View key={result.label} style={styles.block}>
          {terms.map((term) => amountLine(term))}
          {amountLine(result, true)}
        </View>
      ))}
      <View style={styles.block}>
        {widgetType === 'performance' && (
          <Line label="Return">
            <Percent medium signed value={figures.return ?? null} />
          </Line>
        )}
        <Text variant="caption" style={styles.rule}>
          {RULES[widgetType]}
        </Text>
        {figures.waiting != null &&
          amountLine({
            label: 'Awaiting valuation',
            note: 'Money moved that no valuation shows yet',
            value: figures.waiting,
            signed: true,
          })}
      </View>
      <View style={styles.block}>
        {rates.length === 0 && <Line label="Exchange rates" note={`None were needed for ${currency}`} />}
        {rates.map((rate) => (
          <Line key={rate.currency} label={`${rate.currency} rates`}>
            <Text variant="label">{daysText(rate.earliest, rate.latest)}</Text>
          </Line>
        ))}
      </View>
    </>
  );
}

interface LineProps extends Pick<WorkingLine, 'label' | 'note'> {
  isResult?: boolean;
  children?: ReactNode;
}

function Line({ label, note, isResult, children }: LineProps): ReactElement {
  return (
    <View testID="working" accessible style={[styles.line, isResult && styles.result]}>
      <View style={styles.words}>
        <Text medium={isResult}>{label}</Text>
        {note && <Text variant="caption">{note}</Text>}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  block: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingVertical: 6 },
  result: { marginTop: spacing.xs, paddingTop: 10, borderTopWidth: 1, borderTopColor: colors.border },
  words: { flex: 1 },
  rule: { paddingVertical: 6 },
});
