import { writeHabits } from '@/lib/storage/habits';
import { vaultOf } from '@/lib/storage/vault';
import { startListening } from '@/store/listeners';

startListening({
  predicate: (_action, state, before) => state.session.profile !== before.session.profile,
  effect: async (_action, { getState }) => {
    const { profile } = getState().session;
    if (!profile) return;
    // Hiding amounts lasts across launches; revealing them does not.
    const stealthChoice = profile.stealthChoice || null;
    await vaultOf(profile.user.id).write('session', 'profile', { ...profile, stealthChoice });
  },
});

startListening({
  predicate: (_action, state, before) => state.session.habits !== before.session.habits,
  effect: async (_action, { getState }) => {
    const { profile, habits } = getState().session;
    if (profile) await writeHabits(profile.user.id, habits);
  },
});
