import { isAnyOf, isFulfilled } from '@reduxjs/toolkit';
import { vaultOf } from '@/lib/storage/vault';
import type { AppThunk, RootState } from '@/store';
import { api } from '@/store/api';
import { startListening } from '@/store/listeners';
import { selectUserId } from '@/store/session/selectors';
import { cacheRestored, type CachedAnswer } from './actions';
import { chooseAnswers } from './budget';
import { isShown } from './shown';

const { removeQueryResult } = api.internalActions;

/** What is on disk: for each cache key, its record's name and the time of its data. */
const stored = new Map<string, { name: string; fetchedAt: number }>();

const recordOf = ({ entry }: CachedAnswer): { name: string; fetchedAt: number } => ({
  name: `${entry.fulfilledTimeStamp}-${entry.requestId}`,
  fetchedAt: entry.fulfilledTimeStamp,
});

export const restoreCache =
  (userId: string): AppThunk<Promise<void>> =>
  async (dispatch) => {
    const vault = vaultOf(userId);
    const all = await vault.readAll<CachedAnswer>('cache');
    // Two browser tabs may each have stored the same query: the later one wins.
    all.sort((a, b) => a.entry.fulfilledTimeStamp - b.entry.fulfilledTimeStamp);
    const latest = new Map(all.map((answer) => [answer.cacheKey, answer]));
    const superseded = all.filter((answer) => latest.get(answer.cacheKey) !== answer);
    await vault.remove(
      'cache',
      superseded.map((answer) => recordOf(answer).name),
    );

    stored.clear();
    for (const [cacheKey, answer] of latest) {
      stored.set(cacheKey, recordOf(answer));
      // Otherwise the store would walk every answer to freeze it, while the launch waits.
      Object.freeze(answer.entry.data);
    }
    dispatch(cacheRestored([...latest.values()]));
  };

startListening({
  actionCreator: api.util.resetApiState,
  effect: async (_action, { getState }) => {
    stored.clear();
    const userId = selectUserId(getState());
    if (userId) await vaultOf(userId).clear('cache');
  },
});

startListening({
  matcher: isAnyOf(isFulfilled, removeQueryResult),
  effect: async (_action, { dispatch, getState, cancelActiveListeners, delay }) => {
    // An invalidation removes many entries in a row; one pass covers them all.
    cancelActiveListeners();
    await delay(0);
    const state = getState();
    const userId = selectUserId(state);
    if (!userId) return;

    const { kept, surplus } = chooseAnswers(answersIn(state), ({ cacheKey }) => dispatch(isShown(cacheKey)));
    const saving = mirror(userId, kept);
    for (const { cacheKey } of surplus) {
      dispatch(removeQueryResult({ queryCacheKey: cacheKey } as Parameters<typeof removeQueryResult>[0]));
    }
    await saving;
  },
});

function answersIn({ api: { queries, provided } }: RootState): CachedAnswer[] {
  return Object.entries(queries).flatMap(([cacheKey, entry]) => {
    if (entry?.data === undefined || !entry.fulfilledTimeStamp) return [];
    const { endpointName, originalArgs, requestId, fulfilledTimeStamp, data } = entry;
    const tags = (provided.keys as Record<string, CachedAnswer['tags']>)[cacheKey] ?? [];
    return [
      {
        cacheKey,
        entry: { status: 'fulfilled', endpointName, originalArgs, requestId, fulfilledTimeStamp, data },
        tags,
      },
    ];
  });
}

/** Writes only what changed. A write that fails costs only that answer's offline copy. */
async function mirror(userId: string, answers: CachedAnswer[]): Promise<void> {
  const wanted = new Map(answers.map((answer) => [answer.cacheKey, answer]));
  const outdated = [...stored].filter(
    ([key, { fetchedAt }]) => wanted.get(key)?.entry.fulfilledTimeStamp !== fetchedAt,
  );
  for (const [cacheKey] of outdated) stored.delete(cacheKey);
  const fresh = answers.filter(({ cacheKey }) => !stored.has(cacheKey));
  for (const answer of fresh) stored.set(answer.cacheKey, recordOf(answer));

  const vault = vaultOf(userId);
  await Promise.allSettled([
    vault.remove(
      'cache',
      outdated.map(([, { name }]) => name),
    ),
    ...fresh.map((answer) => vault.write('cache', recordOf(answer).name, answer)),
  ]);
}
