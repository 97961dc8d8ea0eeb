import { AESEncryptionKey, AESSealedData, aesDecryptAsync, aesEncryptAsync } from 'expo-crypto';
import { deleteSecret, readSecret, writeSecret } from './secrets';

export interface Cipher {
  seal(text: string): Promise<string>;
  open(sealed: string): Promise<string>;
}

const keyName = (userId: string): string => `family-office.key.${userId}`;

/** AES-256-GCM under a key of this user's own, made on first use and kept in the secure store. */
export async function cipherFor(userId: string): Promise<Cipher> {
  const key = await loadKey(userId);
  return {
    seal: async (text) => (await aesEncryptAsync(new TextEncoder().encode(text), key)).combined('base64'),
    open: async (sealed) => new TextDecoder().decode(await aesDecryptAsync(sealedDataOf(sealed), key)),
  };
}

export function destroyCipher(userId: string): Promise<void> {
  return deleteSecret(keyName(userId));
}

async function loadKey(userId: string): Promise<AESEncryptionKey> {
  const stored = await readSecret(keyName(userId));
  if (stored) return AESEncryptionKey.import(stored, 'hex');
  const key = await AESEncryptionKey.generate();
  await writeSecret(keyName(userId), await key.encoded('hex'));
  return key;
}

// Android's module takes only bytes here, whatever the types say.
function sealedDataOf(base64: string): AESSealedData {
  const binary = atob(base64);
  const bytes = new Uint8Array(binary.length);
  for (let index = 0; index < bytes.length; index++) bytes[index] = binary.charCodeAt(index);
  return AESSealedData.fromCombined(bytes);
}
