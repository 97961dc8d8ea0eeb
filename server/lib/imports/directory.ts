import { randomUUID } from 'node:crypto';
import { MAX_NAME_LENGTH, nameSchema } from '@family-office/core/schemas/common';
import { eq } from 'drizzle-orm';
import { accounts, groupings, holdings } from '@/db/schema/ledger';
import { type Reference, nameKey, readReference } from '@/lib/csv/names';
import type { Scope } from '@/lib/ledger/scope';
import { type Reader, checked, readerOf } from './cells';
import { type Column, RowProblem } from './sheet';

export type AccountEntry = Pick<
  typeof accounts.$inferSelect,
  'id' | 'portfolioId' | 'name' | 'institution' | 'currency' | 'advisor'
>;
export type HoldingEntry = Omit<typeof holdings.$inferSelect, 'editedFields' | 'createdAt'>;
type GroupingEntry = Pick<typeof groupings.$inferSelect, 'id' | 'portfolioId' | 'name'>;

/** A reference, with its name as it is compared. */
export type NameInFile = Reference & { key: string };

const storedName = nameSchema(MAX_NAME_LENGTH);

export function nameInFile(text: string, title: string): NameInFile {
  const { name, tag } = readReference(text);
  return { name: checked(storedName, name, title), tag, key: nameKey(name) };
}

export const nameReader = (column: Column | undefined): Reader<NameInFile> => readerOf(column, nameInFile);

/** Records by name: the stored ones, and those that the file adds. */
export class Names<Entry extends { id: string; name: string }> {
  readonly added = new Set<Entry>();
  private readonly byName = new Map<string, Entry[]>();

  constructor(
    readonly stored: Entry[],
    private readonly scopeOf: (entry: Entry) => string = () => '',
  ) {
    stored.forEach((entry) => this.index(entry));
  }

  called({ key, tag = '' }: NameInFile, scope = ''): Entry[] {
    return this.byName.get(scope + key)?.filter(({ id }) => id.startsWith(tag)) ?? [];
  }

  /** The new id starts with the tag, so that later files from the same export find it. */
  add({ name, tag = '' }: NameInFile, fields: Omit<Entry, 'id' | 'name'>): Entry {
    const entry = { id: tag + randomUUID().slice(tag.length), name, ...fields } as Entry;
    this.added.add(entry);
    this.index(entry);
    return entry;
  }

  private index(entry: Entry): void {
    const key = this.scopeOf(entry) + nameKey(entry.name);
    this.byName.set(key, [...(this.byName.get(key) ?? []), entry]);
  }
}

export interface Directory {
  accounts: Names<AccountEntry>;
  holdings: Names<HoldingEntry>;
  groupings: Names<GroupingEntry>;
  groupingId(name: string): string;
}

export async function loadDirectory({ db, portfolioId }: Scope): Promise<Directory> {
  const groupingNames = new Names<GroupingEntry>(
    await db.select().from(groupings).where(eq(groupings.portfolioId, portfolioId)),
  );
  return {
    accounts: new Names<AccountEntry>(
      await db.select().from(accounts).where(eq(accounts.portfolioId, portfolioId)),
    ),
    holdings: new Names<HoldingEntry>(
      await db.select().from(holdings).where(eq(holdings.portfolioId, portfolioId)),
      ({ accountId }) => accountId,
    ),
    groupings: groupingNames,
    groupingId(text) {
      const name = { name: checked(storedName, text, 'grouping'), key: nameKey(text) };
      return (groupingNames.called(name)[0] ?? groupingNames.add(name, { portfolioId })).id;
    },
  };
}

/** The one record that a name can mean. */
export function onlyOne<Entry>(
  candidates: Entry[],
  thing: string,
  { name }: Reference,
  hint: string,
): Entry | undefined {
  if (candidates.length > 1)
    throw new RowProblem(`More than one ${thing} is called "${name}". Rename one, or ${hint}.`);
  return candidates[0];
}

/** An institution tells namesakes apart, where the file gives one. */
export function findAccount(
  directory: Directory,
  name: NameInFile,
  institution: string | null,
): AccountEntry | undefined {
  const namesakes = directory.accounts.called(name);
  const at = (wanted: string): AccountEntry[] =>
    namesakes.filter((account) => nameKey(account.institution) === nameKey(wanted));
  const there = institution ? at(institution) : namesakes;
  return onlyOne(there.length > 0 ? there : at(''), 'account', name, 'give an institution column');
}
