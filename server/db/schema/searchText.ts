import { type SQL, sql } from 'drizzle-orm';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';

/** The words of a note and a category, split at punctuation too. A search must use the very expression that is indexed. */
export const searchableWords = ({ note, category }: { note: AnyPgColumn; category: AnyPgColumn }): SQL =>
  sql`to_tsvector('simple', translate(coalesce(${note}, '') || ' ' || coalesce(${category}, ''), './-@:<>&+~', '          '))`;
