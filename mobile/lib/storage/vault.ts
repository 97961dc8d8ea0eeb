import AsyncStorage from '@react-native-async-storage/async-storage';
import { cipherFor, destroyCipher, type Cipher } from '@/lib/device/cipher';

const FORMAT_VERSION = 1;

type Section = 'session' | 'cache' | 'outbox';

export interface Vault {
  read<Value>(section: Section, name: string): Promise<Value | undefined>;
  readAll<Value>(section: Section): Promise<Value[]>;
  write(section: Section, name: string, value: unknown): Promise<void>;
  remove(section: Section, names: string[]): Promise<void>;
  clear(...sections: Section[]): Promise<void>;
  /** Removes every record and the key. */
  destroy(): Promise<void>;
}

// One operation at a time, so that a wipe is never overtaken by a write that began before it.
let lastOperation: Promise<unknown> = Promise.resolve();

function inTurn<Result>(operation: () => Promise<Result>): Promise<Result> {
  const result = lastOperation.then(operation);
  lastOperation = result.catch(() => undefined);
  return result;
}

async function keysUnder(prefix: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

async function removeKeys(keys: string[]): Promise<void> {
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}

/** A record that is damaged, or whose key is gone, is dropped so that the rest still load. */
async function openRecord<Value>(cipher: Cipher, key: string): Promise<Value | undefined> {
  const sealed = await AsyncStorage.getItem(key);
  if (sealed === null) return undefined;
  try {
    return JSON.parse(await cipher.open(sealed)) as Value;
  } catch {
    await AsyncStorage.removeItem(key);
    return undefined;
  }
}

/** One user's records on this device: JSON, one storage entry each, encrypted on phones. */
export function vaultOf(userId: string): Vault {
  const root = `family-office.v${FORMAT_VERSION}.${userId}.`;
  const keyOf = (section: Section, name = ''): string => `${root}${section}.${name}`;
  const withCipher = <Result>(use: (cipher: Cipher) => Promise<Result>): Promise<Result> =>
    inTurn(async () => use(await cipherFor(userId)));

  return {
    read: (section, name) => withCipher((cipher) => openRecord(cipher, keyOf(section, name))),
    readAll: <Value>(section: Section) =>
      withCipher(async (cipher) => {
        const keys = await keysUnder(keyOf(section));
        const records = await Promise.all(keys.map((key) => openRecord<Value>(cipher, key)));
        return records.filter((record) => record !== undefined);
      }),
    write: (section, name, value) =>
      withCipher(async (cipher) =>
        AsyncStorage.setItem(keyOf(section, name), await cipher.seal(JSON.stringify(value))),
      ),
    remove: (section, names) => inTurn(() => removeKeys(names.map((name) => keyOf(section, name)))),
    clear: (...sections) =>
      inTurn(async () => {
        for (const section of sections) await removeKeys(await keysUnder(keyOf(section)));
      }),
    destroy: () =>
      inTurn(async () => {
        await removeKeys(await keysUnder(root));
        await destroyCipher(userId);
      }),
  };
}
