/** Files refer to accounts and holdings by name. Namesakes carry the start of their id: "Cash [1a2b3c4d]". */
const TAG_LENGTH = 8;
const TAGGED = new RegExp(`^(.+) \\[([0-9a-f]{${TAG_LENGTH}})\\]$`, 's');
const LIST_ITEM = /(?:\\[\\|]|[^|])+/g;

export interface Reference {
  name: string;
  tag?: string;
}

/** Letter case, spacing, letter width and a final full stop make no other name. */
export const nameKey = (name: string): string =>
  name.normalize('NFKC').toLowerCase().replace(/\s+/g, ' ').replace(/\.$/, '');

export function readReference(text: string): Reference {
  const [, name, tag] = TAGGED.exec(text) ?? [];
  return name ? { name, tag } : { name: text };
}

/** How a file refers to each record, by id. Only names within one `scopeOf` can be confused. */
export function referencesTo<Item extends { id: string; name: string }>(
  items: Item[],
  scopeOf: (item: Item) => string,
): Map<string, string> {
  const keyOf = (item: Item): string => `${scopeOf(item)} ${nameKey(item.name)}`;
  const uses = new Map<string, number>();
  for (const item of items) uses.set(keyOf(item), (uses.get(keyOf(item)) ?? 0) + 1);
  const needsTag = (item: Item): boolean => uses.get(keyOf(item))! > 1 || TAGGED.test(item.name);
  return new Map(
    items.map((item) => [
      item.id,
      needsTag(item) ? `${item.name} [${item.id.slice(0, TAG_LENGTH)}]` : item.name,
    ]),
  );
}

/** Several names in one cell: "Europe | For Ada". */
export const joinNames = (names: string[]): string =>
  names.map((name) => name.replace(/[\\|]/g, '\\$&')).join(' | ');

export const splitNames = (text: string): string[] =>
  (text.match(LIST_ITEM) ?? []).map((name) => name.trim().replace(/\\([\\|])/g, '$1')).filter(Boolean);
