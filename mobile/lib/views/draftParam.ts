import { viewDraftSchema, type ViewDraft } from '@family-office/core/schemas/views';

/** Null when it cannot be read. Dropping only the bad part could open a wider view than the link meant. */
export function readDraft(json = '{}'): ViewDraft | null {
  try {
    return viewDraftSchema.parse(JSON.parse(json));
  } catch {
    return null;
  }
}
