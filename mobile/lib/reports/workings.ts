import { isNonZero } from '@family-office/core/format/digits';
import { formatCents, parseCents } from '@family-office/core/money/decimal';
import type { Figures } from '@family-office/core/schemas/reports';
import { sumsTransactions, type WidgetType } from '@family-office/core/schemas/widgets';
import { WIDGET_LABELS } from '@family-office/core/views/labels';

export interface WorkingLine {
  label: string;
  value: string | null;
  note?: string;
  signed?: boolean;
}

/** Amounts that add up, to the cent, to their result. */
export interface Sum {
  terms: WorkingLine[];
  result: WorkingLine;
}

const less = (one: string, other: string): string => formatCents(parseCents(one) - parseCents(other));

function returnSum(figures: Figures): Sum {
  const { startValue = null, netFlows, gain = null, value, since } = figures;
  const openings = figures.openingBalances ?? '0.00';
  // In the period where measuring began, the opening balances are the start value and not a flow.
  const openingsAsFlows = since ? '0.00' : openings;
  return {
    terms: [
      { label: 'Start value', value: startValue, note: since ? 'The opening balances' : undefined },
      {
        label: 'Flows',
        note: 'Money in, less money out',
        value: netFlows ? less(netFlows, openingsAsFlows) : null,
        signed: true,
      },
      ...(since
        ? []
        : [
            {
              label: 'Opening balances',
              note: 'Holdings first valued in this period',
              value: openings,
              signed: true,
            },
          ]),
      { label: 'Gain', value: gain, signed: true },
    ],
    result: { label: 'End value', value },
  };
}

export function sumsOf(widgetType: WidgetType, figures: Figures): Sum[] {
  if (widgetType === 'performance') return [returnSum(figures)];
  const { value, change, assets, liabilities = null } = figures;
  const isFlow = sumsTransactions(widgetType);
  const sums: Sum[] = [];
  if (value !== null && change) {
    sums.push({
      terms: [
        { label: isFlow ? 'The period before' : 'Start value', value: less(value, change) },
        { label: 'Change', value: change, signed: true },
      ],
      result: { label: isFlow ? WIDGET_LABELS[widgetType] : 'End value', value },
    });
  }
  if (assets && (isNonZero(liabilities) || sums.length === 0)) {
    sums.push({
      terms: [
        { label: 'Assets', value: assets },
        { label: 'Liabilities', value: liabilities },
      ],
      result: { label: WIDGET_LABELS[widgetType], value },
    });
  }
  return sums;
}
