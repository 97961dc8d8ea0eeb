import type { User } from '@family-office/core/schemas/me';
import type { Portfolio } from '@family-office/core/schemas/portfolios';
import { createSelector } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import type { RootState } from '@/store';
import type { QueuedEdit } from '@/store/outbox/edit';

export const selectUserId = (state: RootState): string | undefined => state.session.profile?.user.id;

export const selectOpenPortfolio = (state: RootState): Portfolio | null =>
  state.session.profile?.portfolio ?? null;

/** The user, with their queued changes to settings laid over. */
export function withOwnEdits(user: User, edits: QueuedEdit[]): User {
  return edits
    .filter(({ resource }) => resource === 'me')
    .sort((a, b) => a.position - b.position)
    .reduce((me, { body }): User => ({ ...me, ...body }), user);
}

export const selectMe = createSelector(
  [(state: RootState) => state.session.profile?.user, (state: RootState) => state.outbox.edits],
  (user, edits): User | null => (user ? withOwnEdits(user, edits) : null),
  { memoizeOptions: { resultEqualityCheck: shallowEqual } },
);

/** Masks when nothing is known, so that no frame can show an amount too early. */
export const selectStealth = (state: RootState): boolean =>
  state.session.profile?.stealthChoice ?? selectMe(state)?.stealthDefault ?? true;
