import { isCurrency } from '@family-office/core/money/currencies';
import { currencySchema } from '@family-office/core/schemas/common';
import { rateSchema } from '@family-office/core/schemas/decimals';
import { MAX_IMPORT_ROWS } from '@family-office/core/schemas/imports';
import { SAME_CURRENCY_MESSAGE } from '@family-office/core/schemas/marketData';
import { fxRates } from '@/db/schema/marketData';
import type { Row } from '@/lib/csv/read';
import { tooLarge } from '@/lib/http/errors';
import { needed, schemaReader } from './cells';
import { DailySeries } from './dailySeries';
import { dateReader } from './dateColumn';
import { numberReaders } from './numberColumn';
import type { ImportContext, Importer } from './plan';
import { RowProblem, type Sheet, missingColumns } from './sheet';

type RatesIn = (row: Row) => { base: string; quote: string; rate: string }[];

const layout = {
  date: ['day', 'as of'],
  base: ['base currency', 'from', 'from currency'],
  quote: ['quote currency', 'to', 'to currency'],
  rate: ['exchange rate', 'fx rate'],
};

/** The ECB publishes a date and then a column for each currency, with what one euro buys. */
function isEcbHeader(titles: string[]): boolean {
  const [, ...codes] = titles.filter(Boolean).map((title) => title.toUpperCase());
  return (
    missingColumns(titles.slice(0, 1), layout, ['date']).length === 0 &&
    codes.includes('USD') &&
    !codes.includes('EUR') &&
    codes.every((code) => /^[A-Z]{3}$/.test(code))
  );
}

async function ecbRates(sheet: Sheet, context: ImportContext): Promise<RatesIn> {
  const columns = sheet
    .otherColumns()
    .map((column) => ({ column, schema: rateSchema, quote: column.title.toUpperCase() }));
  const current = columns.filter(({ quote }) => isCurrency(quote));
  const withdrawn = columns.filter(({ quote }) => !isCurrency(quote)).map(({ quote }) => quote);
  if (withdrawn.length > 0)
    sheet.notices.add(`These currencies no longer exist, and are left out: ${withdrawn.join(', ')}.`);
  if (sheet.table.rows.length * current.length > MAX_IMPORT_ROWS)
    throw tooLarge(`The file has more than ${MAX_IMPORT_ROWS.toLocaleString('en-US')} rates. Split it.`);
  const readers = await numberReaders(sheet, context, current);
  return (row) =>
    current.flatMap(({ quote }, index) => {
      const rate = readers[index]!(row);
      return rate ? [{ base: 'EUR', quote, rate: rate.value }] : [];
    });
}

async function listedRates(sheet: Sheet, context: ImportContext): Promise<RatesIn> {
  const baseIn = schemaReader(sheet.column('base'), currencySchema);
  const quoteIn = schemaReader(sheet.column('quote'), currencySchema);
  const [rateIn] = await numberReaders(sheet, context, [
    { column: sheet.column('rate'), schema: rateSchema },
  ]);
  sheet.noteOtherColumns();
  return (row) => {
    const base = needed(baseIn(row), 'base currency');
    const quote = needed(quoteIn(row), 'quote currency');
    if (base === quote) throw new RowProblem(`quote: ${SAME_CURRENCY_MESSAGE}.`);
    return [{ base, quote, rate: needed(rateIn!(row), 'rate').value }];
  };
}

export const rateImporter: Importer = {
  layout,
  missingFrom: (titles) => (isEcbHeader(titles) ? [] : missingColumns(titles, layout, Object.keys(layout))),
  async plan(sheet, context) {
    const dateIn = await dateReader(sheet, context);
    const ratesIn = await (isEcbHeader(sheet.table.header.titles) ? ecbRates : listedRates)(sheet, context);
    const series = new DailySeries(fxRates, ['portfolioId', 'date', 'base', 'quote'], 'rate');
    await sheet.eachRow((row) => {
      const date = needed(dateIn(row), 'date');
      for (const rate of ratesIn(row))
        series.add(row.line, { portfolioId: context.portfolioId, date, ...rate });
    });
    return series.plan(context.db);
  },
};
