import type { Session, SignIn } from '@family-office/core/schemas/auth';
import { send } from '@/lib/api/http';
import { deleteTokens, readTokens, writeTokens } from '@/lib/api/tokens';
import { canIdentifyOwner } from '@/lib/device/biometrics';
import { readServerAddress, saveServerAddress } from '@/lib/device/serverAddress';
import { readHabits } from '@/lib/storage/habits';
import { forgetSharedFiles } from '@/lib/device/files';
import { vaultOf } from '@/lib/storage/vault';
import type { AppThunk } from '@/store';
import { api } from '@/store/api';
import { restoreCache } from '@/store/cache/persistence';
import { serverChosen } from '@/store/connection';
import { appLocked, failuresCounted } from '@/store/lock/slice';
import type { QueuedEdit } from '@/store/outbox/edit';
import { editsPut } from '@/store/outbox/slice';
import { selectUserId, withOwnEdits } from './selectors';
import { sessionEnded, sessionStarted, type Profile } from './slice';

/** Loads the session, queue and cache from the device. Asks the network nothing. */
export const restoreSession = (): AppThunk<Promise<void>> => async (dispatch) => {
  try {
    dispatch(serverChosen(await readServerAddress()));
    const tokens = await readTokens();
    const profile = tokens && (await vaultOf(tokens.userId).read<Profile>('session', 'profile'));
    if (!profile) {
      // iOS keeps the secure store through a reinstall, which must not count as being signed in.
      if (tokens) await deleteTokens();
      return;
    }

    const vault = vaultOf(profile.user.id);
    const edits = await vault.readAll<QueuedEdit>('outbox');
    if (withOwnEdits(profile.user, edits).biometricEnabled && (await canIdentifyOwner())) {
      dispatch(failuresCounted((await vault.read<number>('session', 'failures')) ?? 0));
      dispatch(appLocked());
    }
    await dispatch(restoreCache(profile.user.id));
    await dispatch(begin(profile, edits));
  } catch {
    // Unreadable storage is left as it is, and Sign-in still works.
  }
};

/** Rejects with an `ApiError`. */
export const signIn =
  (serverUrl: string, credentials: SignIn): AppThunk<Promise<void>> =>
  async (dispatch) => {
    const { user, ...tokens } = await send<Session>(serverUrl, {
      method: 'POST',
      path: '/auth/sign-in',
      body: credentials,
    });
    const vault = vaultOf(user.id);
    const profile: Profile = { user, portfolio: null, knownPortfolios: [], stealthChoice: null };
    await vault.clear('session', 'cache');
    await vault.write('session', 'profile', profile);
    await saveServerAddress(serverUrl);
    await writeTokens({ ...tokens, userId: user.id });
    dispatch(serverChosen(serverUrl));
    dispatch(api.util.resetApiState());
    await dispatch(begin(profile, await vault.readAll<QueuedEdit>('outbox')));
  };

const begin =
  (profile: Profile, edits: QueuedEdit[]): AppThunk<Promise<void>> =>
  async (dispatch) => {
    const habits = await readHabits(profile.user.id);
    // The queue goes first: it may hold a change to the Stealth default.
    dispatch(editsPut(edits));
    dispatch(sessionStarted({ profile, habits }));
  };

/** The user's own choice: wipes the cache, the queue and their key. */
export const signOut = (): AppThunk<Promise<void>> => async (dispatch) => {
  const userId = await dispatch(end(null));
  if (userId) await vaultOf(userId).destroy();
};

/** Not the user's choice, so their unsent edits stay, under their key, until they sign in again. */
export const forceSignOut =
  (notice: string | null): AppThunk<Promise<void>> =>
  async (dispatch) => {
    await dispatch(end(notice));
  };

const end =
  (notice: string | null): AppThunk<Promise<string | undefined>> =>
  async (dispatch, getState) => {
    const userId = selectUserId(getState());
    if (!userId) return undefined;
    dispatch(sessionEnded({ notice }));
    dispatch(api.util.resetApiState());
    forgetSharedFiles();

    const tokens = await readTokens();
    // Another browser tab may have signed someone else in since.
    if (tokens?.userId === userId) {
      await deleteTokens();
      const request = {
        method: 'POST',
        path: '/auth/sign-out',
        body: { refreshToken: tokens.refreshToken },
      } as const;
      // Signing out must work offline too; the server's session then runs out by itself.
      send(getState().connection.serverUrl, request, tokens.token).catch(() => undefined);
    }
    await vaultOf(userId).clear('session', 'cache');
    return userId;
  };
