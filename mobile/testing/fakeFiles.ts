// Stands in for expo-file-system, expo-document-picker, expo-sharing and react-native-view-shot.
import { posix } from 'node:path';
import { device } from './device';

const CACHE = 'file:///cache';

export class File {
  uri: string;

  constructor(...parts: (string | { uri: string })[]) {
    this.uri = parts.map((part) => (typeof part === 'string' ? part : part.uri)).join('/');
  }

  get name(): string {
    return posix.basename(this.uri);
  }

  get exists(): boolean {
    return device.files.has(this.uri);
  }

  get content(): Buffer {
    const content = device.files.get(this.uri);
    if (!content) throw new Error(`${this.uri} does not exist`);
    return content;
  }

  arrayBuffer = async (): Promise<ArrayBuffer> => Uint8Array.from(this.content).buffer;
  create = (): void => this.write('');
  write = (text: string): void => void device.files.set(this.uri, Buffer.from(text));

  /** A folder's files go with it. */
  delete(): void {
    for (const uri of device.files.keys()) if (`${uri}/`.startsWith(`${this.uri}/`)) device.files.delete(uri);
  }

  move(target: File): void {
    device.files.set(target.uri, this.content);
    this.delete();
    this.uri = target.uri;
  }
}

export const Paths = {
  cache: {
    uri: CACHE,
    list: () =>
      [...device.files.keys()]
        .filter((uri) => uri.startsWith(`${CACHE}/`))
        .map((uri) => new File(CACHE, uri.slice(CACHE.length + 1).split('/')[0]!)),
  },
};

let picks = 0;

export async function getDocumentAsync() {
  const picked = await device.fileToPick;
  device.fileToPick = null;
  if (!picked) return { canceled: true, assets: null };
  const { name, text, size = Buffer.byteLength(text) } = picked;
  const copy = new File(Paths.cache, 'DocumentPicker', `${++picks}.csv`);
  copy.write(text);
  return { canceled: false, assets: [{ uri: copy.uri, name, size }] };
}

export async function captureRef(): Promise<string> {
  const capture = new File('file:///tmp/capture.png');
  capture.create();
  return capture.uri;
}

export async function shareAsync(uri: string): Promise<void> {
  const { name, content } = new File(uri);
  device.shared.push({ name, text: content.toString() });
}
