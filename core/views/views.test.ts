import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { MAX_NAME_LENGTH } from '../schemas/common';
import type { Filters } from '../schemas/filters';
import { viewSettingsSchema, type ViewDraft } from '../schemas/views';
import { WIDGET_TYPES, type WidgetType } from '../schemas/widgets';
import { describeFilters, describeView } from './describe';
import { viewsAffectedBy, withLabelRenamed } from './filterRules';
import { copyName, suggestName } from './naming';
import { applyOrder, insertAt, isGrouped, move, positionForNew, regroup, reorderAmong } from './ordering';
import { asWidget, misappliedSettings, settingsOf } from './settings';

const SEEDED = { seed: 3, numRuns: 200 };
const anyType = fc.constantFrom(...WIDGET_TYPES);
const listOf = (types: WidgetType[]) => types.map((widgetType, index) => ({ id: String(index), widgetType }));
const anyList = fc.array(anyType, { maxLength: 12 }).map(listOf);
const anyIds = fc.array(fc.nat(15).map(String), { maxLength: 20 });
const idsOf = (views: { id: string }[]) => views.map(({ id }) => id);
const view = (draft: ViewDraft) => settingsOf(draft, 'USD');

describe('order', () => {
  test('no order, however stale, loses or doubles a view, and sending it twice changes nothing', () => {
    fc.assert(
      fc.property(anyList, anyIds, fc.constantFrom(applyOrder, reorderAmong), (views, ids, reorder) => {
        const ordered = reorder(views, ids);
        expect(idsOf(ordered).sort()).toEqual(idsOf(views).sort());
        expect(idsOf(ordered).filter((id) => ids.includes(id))).toEqual(
          [...new Set(ids)].filter((id) => Number(id) < views.length),
        );
        expect(reorder(ordered, ids)).toEqual(ordered);
      }),
      SEEDED,
    );
  });

  test('reordering some views moves none of the others', () => {
    expect(idsOf(reorderAmong(listOf(['cash', 'cash', 'cash', 'cash']), ['3', '0']))).toEqual([
      '3',
      '1',
      '2',
      '0',
    ]);
  });

  test('Regroup gathers each type in its old order, and a new view keeps the list grouped', () => {
    fc.assert(
      fc.property(anyList, anyType, (views, widgetType) => {
        const grouped = regroup(views);
        const ofType = (list: typeof views) => list.filter((other) => other.widgetType === widgetType);
        expect([grouped[0], ofType(grouped)]).toEqual([views[0], ofType(views)]);
        expect(
          isGrouped(insertAt(grouped, { id: 'new', widgetType }, positionForNew(grouped, widgetType))),
        ).toBe(true);
      }),
      SEEDED,
    );
  });

  test('a new view joins the main run, not a favourite at the top or a copy at the end', () => {
    const views = listOf(['cash', 'income', 'cash', 'cash', 'expenses', 'cash']);
    expect([isGrouped(views), positionForNew(views, 'cash'), positionForNew(views, 'performance')]).toEqual([
      false,
      4,
      6,
    ]);
  });

  test('a move stops at either end', () => {
    expect(
      [move([...'abc'], 0, -1), move([...'abc'], 0, 9), move([...'abc'], 2, 0)].map((list) => list.join('')),
    ).toEqual(['abc', 'bca', 'cab']);
  });
});

describe('words', () => {
  test('a copy of any name is a valid name that ends in "(copy)"', () => {
    for (const name of [
      'Cash',
      'x'.repeat(MAX_NAME_LENGTH),
      '🏠'.repeat(MAX_NAME_LENGTH / 2),
      `x${'🏠'.repeat(59)}`,
    ]) {
      expect(viewSettingsSchema.shape.name.parse(copyName(name))).toMatch(/ \(copy\)$/);
    }
    expect(copyName('Cash')).toBe('Cash (copy)');
  });

  test.each<[Filters, string]>([
    [{ asset_class: { in: ['equity', 'fixed_income', 'cash'] } }, 'Equity, Fixed income, Cash'],
    [{ advisor: { notIn: ['Northgate', null] } }, 'Not Northgate, Unassigned'],
    [{ currency: { in: ['EUR', 'CHF', 'GBP', 'JPY'] } }, 'EUR, CHF +2'],
    [{ strategy: { in: [null] } }, 'No strategy'],
    [{ account: { in: ['kept', 'gone'] } }, 'Trust, Deleted account'],
    [{ custom: { notIn: ['kept', 'loading'] } }, 'All but 2 groupings'],
    [{ holding: { in: [] } }, 'No holding chosen'],
  ])('%j reads "%s"', (filters, text) => {
    expect(describeFilters(filters, { kept: 'Trust', gone: null })).toMatchObject([{ text }]);
  });

  test('the summary line and the suggested name say what sets a view apart', () => {
    const yearly = view({
      widgetType: 'performance',
      period: 'year',
      groupBy: 'strategy',
      benchmarkSymbol: 'SPX',
      currency: 'EUR',
      filters: { asset_class: { in: ['equity'] } },
    });
    expect(describeView(yearly)).toBe('Yearly · by strategy · 1 filter · EUR');
    expect(describeView(view({ groupBy: 'asset_class' }))).toBe('By asset class · USD');
    expect(suggestName(yearly, {}, 'USD')).toBe('Yearly performance by strategy vs SPX in EUR: Equity');
    expect(suggestName(view({}), {}, 'USD')).toBe('Net worth');
  });
});

describe('filters', () => {
  test('a view turned into any other widget keeps only what that widget takes', () => {
    const advisor = { in: ['Northgate'] };
    const full = view({
      groupBy: 'category',
      benchmarkSymbol: 'SPX',
      filters: { advisor, category: { in: ['Rent'] }, asset_class: { in: ['cash'] } },
    });
    for (const widgetType of WIDGET_TYPES) {
      expect(misappliedSettings(asWidget(full, widgetType))).toEqual({});
      expect(asWidget(full, widgetType).filters.advisor).toEqual(advisor);
    }
  });

  test('a rename carries a label along, and a dead label of the new name does not come to life', () => {
    expect(
      withLabelRenamed(
        { advisor: { notIn: ['Old', null] }, strategy: { in: ['Old'] } },
        'advisor',
        'Old',
        'New',
      ),
    ).toEqual({ advisor: { notIn: ['New', null] }, strategy: { in: ['Old'] } });
    expect(withLabelRenamed({ advisor: { in: ['New'] } }, 'advisor', 'Old', 'New')).toEqual({
      advisor: { in: [] },
    });
  });

  test('a delete affects the views that name the record or anything that goes with it', () => {
    const views = [
      view({ name: 'Only A', filters: { account: { in: ['a'] } } }),
      view({ name: 'Not its fund', filters: { holding: { notIn: ['fund'] } } }),
      view({ name: 'Only B', filters: { account: { in: ['b'] } }, benchmarkSymbol: 'SPX' }),
      view({ name: 'Everything' }),
    ];
    expect(viewsAffectedBy(views, { account: ['a'], holding: ['fund'] })).toEqual(views.slice(0, 2));
    expect(viewsAffectedBy(views, { benchmark: 'SPX' })).toEqual([views[2]]);
  });
});
