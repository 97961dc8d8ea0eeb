import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';

const STORAGE_KEY = 'family-office.server';
const DEFAULT_PORT = 4600;

export const serverAddressIsEditable: boolean = true;

/** The address last signed in to; else the build's; else, in development, the machine that serves the bundle. */
export async function readServerAddress(): Promise<string> {
  const developmentHost = Constants.expoConfig?.hostUri?.split(':')[0];
  return (
    (await AsyncStorage.getItem(STORAGE_KEY)) ??
    process.env.EXPO_PUBLIC_SERVER_URL ??
    (developmentHost ? `http://${developmentHost}:${DEFAULT_PORT}` : '')
  );
}

export function saveServerAddress(address: string): Promise<void> {
  return AsyncStorage.setItem(STORAGE_KEY, address);
}
