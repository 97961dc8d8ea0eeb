import type { Cipher } from './cipher';

const unchanged = async (text: string): Promise<string> => text;

/** A browser could only keep the key beside the data, which would protect nothing, so it stores plain text. */
export async function cipherFor(): Promise<Cipher> {
  return { seal: unchanged, open: unchanged };
}

export async function destroyCipher(): Promise<void> {}
