import { showToast } from '@/lib/toast';
import { errorMessage } from './errors';

/** Awaits a request that is not queued. A failure becomes a toast, and the answer undefined. */
export async function reportFailure<Data>(request: {
  unwrap(): Promise<Data>;
}): Promise<{ data: Data } | undefined> {
  try {
    return { data: await request.unwrap() };
  } catch (error) {
    showToast({ message: errorMessage(error), tone: 'error' });
    return undefined;
  }
}
