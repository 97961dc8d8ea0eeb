import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';

// expo-crypto's surface over Node's real AES-GCM, so that tests see real ciphertext and real tamper checks.

export { randomUUID } from 'node:crypto';

const IV_BYTES = 12;
const TAG_BYTES = 16;

const keyOf = (bytes: Buffer) => ({
  bytes,
  encoded: async (encoding: BufferEncoding) => bytes.toString(encoding),
});
const sealedOf = (bytes: Buffer) => ({
  bytes,
  combined: async (encoding: BufferEncoding) => bytes.toString(encoding),
});

export const AESEncryptionKey = {
  generate: async () => keyOf(randomBytes(32)),
  import: async (text: string, encoding: BufferEncoding) => keyOf(Buffer.from(text, encoding)),
};

export const AESSealedData = { fromCombined: (bytes: Uint8Array) => sealedOf(Buffer.from(bytes)) };

export async function aesEncryptAsync(plain: Uint8Array, key: { bytes: Buffer }) {
  const iv = randomBytes(IV_BYTES);
  const cipher = createCipheriv('aes-256-gcm', key.bytes, iv);
  return sealedOf(Buffer.concat([iv, cipher.update(plain), cipher.final(), cipher.getAuthTag()]));
}

export async function aesDecryptAsync({ bytes }: { bytes: Buffer }, key: { bytes: Buffer }) {
  const decipher = createDecipheriv('aes-256-gcm', key.bytes, bytes.subarray(0, IV_BYTES));
  decipher.setAuthTag(bytes.subarray(-TAG_BYTES));
  return Uint8Array.from(
    Buffer.concat([decipher.update(bytes.subarray(IV_BYTES, -TAG_BYTES)), decipher.final()]),
  );
}
