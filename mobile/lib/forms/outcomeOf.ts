import type { SaveOutcome } from '@/components/Fields/FormScreen';
import { toApiError } from '@/lib/api/errors';

/** Gives a form the outcome of a request that is not queued. */
export function outcomeOf(request: { unwrap(): Promise<unknown> }): Promise<SaveOutcome> {
  return request.unwrap().then(
    () => ({ status: 'saved' }),
    (error: unknown) => ({ status: 'refused', error: toApiError(error) }),
  );
}
