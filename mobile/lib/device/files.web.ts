import { getDocumentAsync } from 'expo-document-picker';
import type { PickedFile } from './files';

export async function pickFile(): Promise<PickedFile | null> {
  const asset = (await getDocumentAsync({ type: ['.csv', '.tsv', '.txt'], base64: false })).assets?.[0];
  const file = asset?.file;
  if (!file) return null;
  return {
    name: file.name,
    size: file.size,
    read: () => file.arrayBuffer(),
    discard: () => URL.revokeObjectURL(asset.uri),
  };
}

export function download(name: string, url: string): void {
  const link = document.createElement('a');
  link.href = url;
  link.download = name;
  link.click();
}

export async function saveTextFile(name: string, text: string): Promise<void> {
  const url = URL.createObjectURL(new Blob([text], { type: 'text/csv;charset=utf-8' }));
  download(name, url);
  URL.revokeObjectURL(url);
}

/** A download belongs to the user, and the app keeps no copy. */
export function forgetSharedFiles(): void {}
