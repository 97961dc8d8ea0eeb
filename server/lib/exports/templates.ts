import type { FileKind } from '@family-office/core/schemas/imports';

/** Made-up rows that import as they are, valuations first. */
const TEMPLATES: Record<FileKind, string[]> = {
  valuations: [
    'account,holding,date,value,currency,asset class,strategy,symbol,quantity,institution,advisor',
    'Brokerage,Example Fund,2025-01-31,100000.00,USD,Equity,Growth,EXF,1000,Example Bank,Example Advisor',
    'Brokerage,Example Fund,2025-02-28,104250.50,USD,Equity,Growth,EXF,1000,Example Bank,Example Advisor',
    'Brokerage,Cash,2025-01-31,20000.00,USD,Cash,,,,Example Bank,Example Advisor',
    'Brokerage,Cash,2025-02-28,24350.25,USD,Cash,,,,Example Bank,Example Advisor',
    'Properties,Example House,2025-01-31,750000.00,EUR,Real estate,,,,,',
  ],
  transactions: [
    'account,date,kind,amount,holding,currency,category,grouping,note,household',
    'Brokerage,2025-02-03,Contribution,5000.00,,USD,Savings,,Monthly top-up,no',
    'Brokerage,2025-02-14,Income,550.25,Example Fund,USD,Dividends,,Quarterly dividend,no',
    'Brokerage,2025-02-20,Expense,1200.00,,USD,Travel,Holidays,Flights,yes',
  ],
  'fx-rates': ['date,base,quote,rate', '2025-01-31,EUR,USD,1.0400', '2025-02-28,EUR,USD,1.0450'],
  benchmarks: [
    'symbol,date,close,currency',
    'EXAMPLE,2025-01-31,1000.00,USD',
    'EXAMPLE,2025-02-28,1012.50,USD',
  ],
};

export const templateRows = (kind: FileKind): string[][] => TEMPLATES[kind].map((line) => line.split(','));
