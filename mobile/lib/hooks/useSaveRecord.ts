import { changedFields } from '@family-office/core/entry/draft';
import { useState } from 'react';
import type { SaveOutcome } from '@/components/Fields/FormScreen';
import { newId } from '@/lib/device/ids';
import { COLLECTIONS, recordPath, type Collection, type Records } from '@/store/endpoints/records';
import { usePortfolio } from './usePortfolio';
import { useWrite } from './useWrite';

interface Saving<Row> {
  label: string;
  body: object;
  /** The fields that the server would work out, so that the row can be listed while it waits. */
  derived?: Partial<Row>;
}

export interface RecordSaver<Row> {
  id: string;
  save: (saving: Saving<Row>) => Promise<SaveOutcome>;
}

/** Creates a record, or sends what changed in an existing one. */
export function useSaveRecord<Name extends Collection>(
  collection: Name,
  existing?: Records[Name],
): RecordSaver<Records[Name]> {
  const write = useWrite();
  const portfolioId = usePortfolio().id;
  const [id] = useState(() => existing?.id ?? newId());
  const { path, createPath = path, tag } = COLLECTIONS[collection];

  async function save({ label, body, derived }: Saving<Records[Name]>): Promise<SaveOutcome> {
    const edit = { resource: tag, recordId: id, label };
    if (!existing) {
      const created = { ...body, id, portfolioId };
      return write(
        { ...edit, method: 'POST', path: createPath, body: created, preview: { ...created, ...derived } },
        { inForm: true },
      );
    }
    const changes = changedFields(existing, body);
    if (Object.keys(changes).length === 0) return { status: 'saved' };
    return write(
      {
        ...edit,
        method: 'PUT',
        path: recordPath({ collection, id }),
        body: { ...changes, baseVersion: existing.version },
        preview: { ...changes, ...derived },
      },
      { inForm: true },
    );
  }

  return { id, save };
}
