import AsyncStorage from '@react-native-async-storage/async-storage';

/** What a device remembers of a user after sign-out. It holds no name and no figure. */
export interface Habits {
  lastPortfolioId: string | null;
  biometricsOffered: boolean;
}

export const NO_HABITS: Habits = { lastPortfolioId: null, biometricsOffered: false };

const keyOf = (userId: string): string => `family-office.habits.${userId}`;

export async function readHabits(userId: string): Promise<Habits> {
  return { ...NO_HABITS, ...JSON.parse((await AsyncStorage.getItem(keyOf(userId))) ?? '{}') };
}

export function writeHabits(userId: string, habits: Habits): Promise<void> {
  return AsyncStorage.setItem(keyOf(userId), JSON.stringify(habits));
}
