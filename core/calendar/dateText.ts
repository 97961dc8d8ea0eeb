import { type Day, dayOf } from './days';

export type DateOrder = 'dmy' | 'mdy';

/** The day under each order; null where that order makes no date of it. */
export type DateReadings = Record<DateOrder, Day | null>;

const MONTHS = 'january february march april may june july august september october november december'.split(
  ' ',
);
const TIME_OF_DAY =
  /(?:T|,?\s+)\d{1,2}:\d\d(?::\d\d(?:\.\d+)?)?\s*(?:[ap]m)?\s*(?:Z|UTC|GMT|[+-]\d\d(?::?\d\d)?)?$/i;
const WEEKDAY = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,?\s+/i;
const ORDINAL = /(?<=\d)(?:st|nd|rd|th)\b(?: of)?/i;
const MAX_LENGTH = 60;

function monthNumber(text: string): number {
  if (/^\d\d?$/.test(text)) return Number(text);
  return text.length < 3 ? 0 : MONTHS.findIndex((month) => month.startsWith(text.toLowerCase())) + 1;
}

// Spreadsheets read two-digit years up to 49 as this century.
const fullYear = (text: string): number =>
  Number(text) + (text.length === 4 ? 0 : Number(text) < 50 ? 2000 : 1900);

function realDay(yearText: string, monthText: string, dayText: string): Day | null {
  if (!/^(\d\d|[12]\d{3})$/.test(yearText) || !/^\d\d?$/.test(dayText)) return null;
  const month = monthNumber(monthText);
  const day = dayOf(fullYear(yearText), month, Number(dayText));
  return Number(day.slice(5, 7)) === month && Number(day.slice(8)) === Number(dayText) ? day : null;
}

const eitherOrder = (day: Day | null): DateReadings => ({ dmy: day, mdy: day });

/** Every way to read a date as people write it. A time of day is dropped: the day is the one written. */
export function dateReadings(text: string): DateReadings {
  if (text.length > MAX_LENGTH) return eitherOrder(null);
  const bare = text.trim().replace(TIME_OF_DAY, '').replace(WEEKDAY, '').replace(ORDINAL, '');
  const parts = /^(\d{4})(\d\d)(\d\d)$/.exec(bare)?.slice(1) ?? bare.split(/[-/.,\s]+/).filter(Boolean);
  const [first = '', second = '', third = ''] = parts;
  if (parts.length !== 3) return eitherOrder(null);
  if (/^\d{4}$/.test(first)) return eitherOrder(realDay(first, second, third));
  const dmy = realDay(third, second, first);
  const mdy = realDay(third, first, second);
  return /[a-z]/i.test(bare) ? eitherOrder(dmy ?? mdy) : { dmy, mdy };
}
