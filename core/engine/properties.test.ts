import fc from 'fast-check';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { addDays } from '../calendar/days';
import { absolute, parseCents } from '../money/decimal';
import type { Figures } from '../schemas/reports';
import { WIDGET_TYPES, groupBysOf } from '../schemas/widgets';
import { drillHoldings } from './drillHoldings';
import { drillTransactions } from './drillTransactions';
import { type ReportRequest, buildReport } from './report';
import { type TestLedger, bookOf, reportOf, requestOf } from './testing/ledger';
import { offices, settings } from './testing/randomOffices';
import { type InSet, referenceFigures } from './testing/reference';

const requests = fc
  .tuple(settings, fc.constantFrom(...WIDGET_TYPES, 'performance', 'performance'), fc.nat())
  .map(([chosen, widgetType, pick]) => {
    const groupBys = groupBysOf(widgetType);
    return requestOf({ ...chosen, widgetType, groupBy: groupBys[pick % groupBys.length] });
  });

function forAll(numRuns: number, check: (ledger: TestLedger, request: ReportRequest) => void): void {
  fc.assert(fc.property(offices, requests, check), {
    seed: 7,
    numRuns: numRuns * Number(process.env.TEST_EFFORT ?? 1),
  });
}

const total = (rows: Partial<Figures>[], field: keyof Figures): bigint =>
  rows.reduce((sum, row) => sum + parseCents(String(row[field] ?? '0')), 0n);

afterEach(() => vi.unstubAllEnvs());

describe('on random offices', { timeout: 120_000 }, () => {
  it('gives the figures of a slow, exact reference, in total and for an asset class', () => {
    forAll(250, (ledger, request) => {
      const sets: [ReportRequest['filters'], InSet][] = [
        [{}, () => true],
        [{ asset_class: { in: ['equity'] } }, (_, holding) => holding?.assetClass === 'equity'],
      ];
      for (const [filters, inSet] of sets) {
        for (const { start, end, total } of reportOf(ledger, { ...request, filters }).periods.slice(-6)) {
          const question = { ledger, currency: request.currency, before: addDays(start, -1), end };
          expect(total).toMatchObject(referenceFigures(question, request.widgetType, inSet));
        }
      }
    });
  });

  it("adds the groups' values and gains up to the total's, but for the rounding of each", () => {
    forAll(120, (ledger, request) => {
      for (const period of reportOf(ledger, request).periods) {
        for (const field of ['value', 'gain', 'waiting'] as const) {
          const difference = absolute(total(period.groups, field) - total([period.total], field));
          expect(Number(difference)).toBeLessThanOrEqual(Math.floor((period.groups.length + 1) / 2));
        }
      }
    });
  });

  it('gives a filter the figures of the matching group', () => {
    forAll(100, (ledger, request) => {
      const book = bookOf(ledger);
      buildReport(book, request).periods.forEach(({ groups }, index) => {
        for (const { key, label, colour, share, ...figures } of groups) {
          const filters = { [request.groupBy!]: { in: [key] } };
          expect(buildReport(book, { ...request, filters }).periods[index]!.total).toMatchObject(figures);
        }
      });
    });
  });

  it('is not changed by the order of entry or by the time zone', () => {
    forAll(100, (ledger, request) => {
      const reversed = {
        ...ledger,
        rates: Object.fromEntries(Object.entries(ledger.rates!).reverse()),
        accounts: ledger.accounts.toReversed().map((account) => {
          return {
            ...account,
            holdings: account.holdings.toReversed(),
            transactions: account.transactions!.toReversed(),
          };
        }),
      };
      vi.stubEnv('TZ', 'Pacific/Kiritimati');
      const expected = reportOf(ledger, request);
      vi.stubEnv('TZ', 'Pacific/Pago_Pago');
      expect(reportOf(reversed, request)).toEqual(expected);
    });
  });

  it('opens every row into pages of items that add up to it to the cent', () => {
    forAll(120, (ledger, request) => {
      const book = bookOf(ledger);
      const { widgetType } = request;
      buildReport(book, request).periods.forEach((period, periodIndex) => {
        for (const row of [{ ...period.total, key: undefined }, ...period.groups]) {
          const items: Partial<Figures>[] = [];
          for (let cursor: string | null = '0'; cursor !== null;) {
            const drill = { ...request, periodIndex, group: row.key, offset: Number(cursor), limit: 3 };
            const page =
              widgetType === 'income' || widgetType === 'expenses'
                ? drillTransactions(book, { ...drill, widgetType })
                : drillHoldings(book, drill);
            expect(row).toMatchObject(page.total);
            items.push(...page.items);
            cursor = page.nextCursor;
          }
          const fields = ['value', 'gain', 'startValue', 'netFlows', 'openingBalances', 'waiting'] as const;
          for (const field of fields) expect(total(items, field)).toBe(total([row], field));
        }
      });
    });
  });
});
