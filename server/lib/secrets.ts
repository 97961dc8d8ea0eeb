import { createCipheriv, createDecipheriv, createHmac, randomBytes } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';

const CIPHER = 'aes-256-gcm';
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

export interface Secrets {
  encrypt(plainText: string): string;
  /** Throws when the text was altered, or encrypted under another key. */
  decrypt(sealed: string): string;
  /** A keyed hash, for values so short that a plain hash could be searched. */
  sign(text: string): string;
  /** Argon2id. */
  hashPassword(password: string): Promise<string>;
  /** Takes as long without a stored hash as with one, so that its time does not show who has an account. */
  verifyPassword(storedHash: string | null | undefined, password: string): Promise<boolean>;
}

export function createSecrets(secretKey: string): Secrets {
  const keyFor = (purpose: string): Buffer => createHmac('sha256', secretKey).update(purpose).digest();
  const encryptionKey = keyFor('encryption');
  const signingKey = keyFor('signing');

  return {
    encrypt(plainText) {
      const nonce = randomBytes(NONCE_BYTES);
      const cipher = createCipheriv(CIPHER, encryptionKey, nonce);
      return Buffer.concat([nonce, cipher.update(plainText), cipher.final(), cipher.getAuthTag()]).toString(
        'base64url',
      );
    },
    decrypt(sealed) {
      const bytes = Buffer.from(sealed, 'base64url');
      const decipher = createDecipheriv(CIPHER, encryptionKey, bytes.subarray(0, NONCE_BYTES), {
        authTagLength: TAG_BYTES,
      });
      decipher.setAuthTag(bytes.subarray(-TAG_BYTES));
      return Buffer.concat([
        decipher.update(bytes.subarray(NONCE_BYTES, -TAG_BYTES)),
        decipher.final(),
      ]).toString();
    },
    sign: (text) => createHmac('sha256', signingKey).update(text).digest('base64url'),
    hashPassword: (password) => hash(password.normalize()),
    verifyPassword: (storedHash, password) =>
      storedHash ? verify(storedHash, password.normalize()) : hash(password).then(() => false),
  };
}
