/** The stored row's edited fields, with those that these changes really alter. A sync leaves them alone. */
export function editedFieldsAfter<Row extends { editedFields: string[] }>(
  row: Row,
  changes: Partial<Row>,
): string[] {
  const altered = Object.entries(changes)
    .filter(([field, value]) => value !== undefined && value !== row[field as keyof Row])
    .map(([field]) => field);
  return [...new Set([...row.editedFields, ...altered])];
}
