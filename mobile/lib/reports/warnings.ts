import { formatCount } from '@family-office/core/format/amounts';
import type { Report } from '@family-office/core/schemas/reports';
import type { Warning, WarningCode } from '@family-office/core/schemas/warnings';
import type { Href } from 'expo-router';

export const WARNING_TITLES: Record<WarningCode, string> = {
  filter_target_missing: 'Filter target deleted',
  missing_fx: 'Rate missing',
  stale_link: 'Link out of date',
  benchmark_unavailable: 'Benchmark unavailable',
  awaiting_valuation: 'Awaiting valuation',
  stale_valuation: 'Old valuation',
  stale_fx: 'Old rate',
};

/** These leave something out of the figures, or hold them back. The rest only qualify them. */
const GRAVE: WarningCode[] = ['filter_target_missing', 'missing_fx', 'stale_link', 'benchmark_unavailable'];

export const isGrave = ({ code }: Warning): boolean => GRAVE.includes(code);

/** The message, without the title that it may begin with. */
export function detailOf({ code, message }: Warning): string {
  const detail = message.replace(`${WARNING_TITLES[code]}: `, '');
  return detail.startsWith('this ') ? `T${detail.slice(1)}` : detail;
}

/** The warnings of one period. A missing rate bends the whole chart, so it shows in all of them. */
export function warningsAt(report: Report, index: number): Warning[] {
  return report.warnings.filter(
    ({ code, periods }) => code === 'missing_fx' || periods.length === 0 || periods.includes(index),
  );
}

/** One entry a kind of warning, gravest first: "2 rates missing". */
export function badgesOf(warnings: Warning[]): { label: string; first: Warning }[] {
  return warnings
    .filter((warning, index) => warnings.findIndex(({ code }) => code === warning.code) === index)
    .map((first) => {
      const count = warnings.filter(({ code }) => code === first.code).length;
      const label =
        first.code === 'missing_fx' ? `${formatCount(count, 'rate')} missing` : WARNING_TITLES[first.code];
      return { label, first };
    });
}

export interface Remedy {
  label: string;
  href: Href;
}

/** Where someone who may edit the data can put a warning right. */
export function dataRemedyOf(
  { code, base, quote, date, items: [item] }: Warning,
  symbol?: string,
): Remedy | undefined {
  if (code === 'missing_fx' || code === 'stale_fx') {
    return { label: 'Add rate', href: { pathname: '/data/rate', params: { base, quote, date } } };
  }
  if (code === 'benchmark_unavailable')
    return { label: 'Add closes', href: { pathname: '/data/benchmark', params: { symbol } } };
  if (code === 'stale_link') return { label: 'Check', href: '/data/accounts' };
  if (code === 'filter_target_missing' || item?.kind !== 'holding') return undefined;
  return { label: 'Add value', href: { pathname: '/data/valuation', params: { holdingId: item.id } } };
}
