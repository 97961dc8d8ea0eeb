import { parse } from 'csv-parse/sync';
import { ApiError } from '@/lib/http/errors';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_LINES_ABOVE = 50;
const MAX_HEADER_LENGTH = 10_000;

export interface Header {
  delimiter: string;
  /** As written. */
  titles: string[];
  line: number;
  /** Where the rows start in the text. */
  end: number;
}

export const unreadable = (message: string): ApiError => new ApiError(400, 'unreadable_file', message);

/** "Asset Class", "asset_class" and "assetClass" are one word. */
export const simplified = (text: string): string => text.toLowerCase().replace(/[^\p{L}\p{N}]+/gu, '');

function titlesIn(line: string, delimiter: string): string[] {
  const [titles = []] = parse(line, {
    delimiter,
    relax_quotes: true,
    ltrim: true,
    skip_records_with_error: true,
  });
  return titles.map((title) => title.trim());
}

/** Finds the first line that names every needed column, under any separator. What is above it is a title. */
export function findHeader(text: string, missingFrom: (titles: string[]) => string[]): Header {
  let fewestMissing = missingFrom([]);
  let line = 0;
  for (const match of text.matchAll(/([^\r\n]*)(?:\r\n|\r|\n|$)/g)) {
    if (++line > MAX_LINES_ABOVE || match[0].length > MAX_HEADER_LENGTH) break;
    for (const delimiter of DELIMITERS) {
      const titles = titlesIn(match[1]!, delimiter);
      const missing = missingFrom(titles);
      if (missing.length === 0) return { delimiter, titles, line, end: match.index + match[0].length };
      if (missing.length < fewestMissing.length) fewestMissing = missing;
    }
  }
  throw unreadable(
    `The file has no header row with the column${fewestMissing.length > 1 ? 's' : ''} ${fewestMissing.join(', ')}. ` +
      'The template shows the columns that are needed.',
  );
}
