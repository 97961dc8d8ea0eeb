import type { User } from '@family-office/core/schemas/me';
import type { Portfolio } from '@family-office/core/schemas/portfolios';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { NO_HABITS, type Habits } from '@/lib/storage/habits';

/** What the first frame needs, and so is stored on the device. */
export interface Profile {
  user: User;
  portfolio: Portfolio | null;
  /** The portfolios that the cache may hold data of. */
  knownPortfolios: Pick<Portfolio, 'id' | 'name'>[];
  /** The header toggle; null follows the default in Settings. */
  stealthChoice: boolean | null;
}

interface SessionState {
  profile: Profile | null;
  habits: Habits;
  /** Why the user was sent back to Sign-in or to the picker. */
  notice: string | null;
}

const initialState: SessionState = { profile: null, habits: NO_HABITS, notice: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionStarted: (_state, { payload }: PayloadAction<{ profile: Profile; habits: Habits }>) => ({
      ...initialState,
      ...payload,
    }),
    sessionEnded: (_state, { payload }: PayloadAction<{ notice: string | null }>) => ({
      ...initialState,
      ...payload,
    }),
    userReceived({ profile }, { payload }: PayloadAction<User>) {
      if (profile?.user.id !== payload.id) return;
      if (payload.stealthDefault && !profile.user.stealthDefault) profile.stealthChoice = null;
      profile.user = payload;
    },
    portfoliosReceived({ profile }, { payload }: PayloadAction<Portfolio[]>) {
      if (!profile) return;
      profile.knownPortfolios = payload.map(({ id, name }) => ({ id, name }));
      profile.portfolio = payload.find(({ id }) => id === profile.portfolio?.id) ?? profile.portfolio;
    },
    portfolioOpened(state, { payload }: PayloadAction<Portfolio>) {
      if (!state.profile) return;
      state.profile.portfolio = payload;
      if (!state.profile.knownPortfolios.some(({ id }) => id === payload.id)) {
        state.profile.knownPortfolios.push({ id: payload.id, name: payload.name });
      }
      state.habits.lastPortfolioId = payload.id;
      state.notice = null;
    },
    /** The user was removed from these portfolios, or their licence no longer covers them. */
    accessLost(state, { payload }: PayloadAction<{ portfolioIds: string[]; notice: string | null }>) {
      const { profile } = state;
      if (!profile) return;
      if (profile.portfolio && payload.portfolioIds.includes(profile.portfolio.id)) profile.portfolio = null;
      profile.knownPortfolios = profile.knownPortfolios.filter(
        ({ id }) => !payload.portfolioIds.includes(id),
      );
      state.notice = payload.notice;
    },
    stealthChosen({ profile }, { payload }: PayloadAction<boolean | null>) {
      if (profile) profile.stealthChoice = payload;
    },
    biometricsOffered({ habits }) {
      habits.biometricsOffered = true;
    },
  },
});

export const {
  sessionStarted,
  sessionEnded,
  userReceived,
  portfoliosReceived,
  portfolioOpened,
  accessLost,
  stealthChosen,
  biometricsOffered,
} = sessionSlice.actions;
