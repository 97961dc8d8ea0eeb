import { isNonZero } from '@family-office/core/format/digits';
import { formatCents, parseCents } from '@family-office/core/money/decimal';
import type { Figures } from '@family-office/core/schemas/reports';
import { sumsTransactions, type WidgetType } from '@family-office/core/schemas/widgets';
import { WIDGET_LABELS } from '@family-office/core/views/labels';

export interface WorkingLine {
  label: string;
  value: string;
  note?: string;
  signed?: boolean;
}

/** Amounts that add up, to the cent, to their result. */
export interface Sum {
  terms: WorkingLine[];
  result: WorkingLine;
}

const less = (one: string, other: string): string => formatCents(parseCents(one) - parseCents(other));

/** Each converted amount is rounded on its own, which can leave a cent over. */
function sumOf(terms: WorkingLine[], result: WorkingLine): Sum {
  const rest = terms.reduce((left, { value }) => less(left, value), result.value);
  return {
    result,
    terms: isNonZero(rest) ? [...terms, { label: 'Rounding', value: rest, signed: true }] : terms,
  };
}

/** From the start value to the end value, by way of flows and gain. Only a performance report has these figures. */
function movementOf({ startValue, netFlows, openingBalances, gain, value, since }: Figures): Sum | undefined {
  if (!startValue || !netFlows || !openingBalances || !gain || !value) return undefined;
  const flows = { label: 'Flows', note: 'Money in, less money out', signed: true };
  const lead: WorkingLine[] = since
    ? [
        { label: 'Start value', note: 'The opening balances', value: startValue },
        { ...flows, value: netFlows },
      ]
    : [
        { label: 'Start value', value: startValue },
        { ...flows, value: less(netFlows, openingBalances) },
        {
          label: 'Opening balances',
          note: 'Holdings first valued in this period',
          value: openingBalances,
          signed: true,
        },
      ];
  return sumOf([...lead, { label: 'Gain', value: gain, signed: true }], { label: 'End value', value });
}

function changeOf(widgetType: WidgetType, { value, change }: Figures): Sum | undefined {
  if (!value || !change) return undefined;
  const [from, to] = sumsTransactions(widgetType)
    ? ['The period before', WIDGET_LABELS[widgetType]]
    : ['Start value', 'End value'];
  const terms = [
    { label: from, value: less(value, change) },
    { label: 'Change', value: change, signed: true },
  ];
  return sumOf(terms, { label: to, value });
}

function balanceOf(widgetType: WidgetType, { value, assets, liabilities }: Figures): Sum | undefined {
  if (!value || !assets || !isNonZero(liabilities)) return undefined;
  const terms = [
    { label: 'Assets', value: assets },
    { label: 'Liabilities', value: liabilities },
  ];
  return sumOf(terms, { label: WIDGET_LABELS[widgetType], value });
}

/**
 * The sums that explain a row. `measured` is the same row as performance sees it. It explains a change in value
 * only if it ends on the same value, which it does not when a holding lacked a rate for part of the period.
 */
export function sumsOf(widgetType: WidgetType, figures: Figures, measured: Figures = figures): Sum[] {
  const movement = measured.value === figures.value ? movementOf(measured) : undefined;
  return [movement ?? changeOf(widgetType, figures), balanceOf(widgetType, figures)].filter(
    (sum) => sum !== undefined,
  );
}
