import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export interface PickedFile {
  name: string;
  size: number;
  /** Bytes, not text: the server tells the user when a file is not UTF-8. */
  read: () => Promise<ArrayBuffer>;
  /** Removes the app's copy. */
  discard: () => void;
}

/** Null when the user picks none. Any type is offered, because phones label CSV files in many ways. */
export async function pickFile(): Promise<PickedFile | null> {
  const asset = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
  if (!asset) return null;
  const copy = new File(asset.uri);
  return {
    name: asset.name,
    size: asset.size ?? copy.size,
    read: () => copy.arrayBuffer(),
    discard: () => {
      if (copy.exists) copy.delete();
    },
  };
}

/** Hands a CSV file to the share sheet, which offers Files, mail and the rest. */
export async function saveTextFile(name: string, text: string): Promise<void> {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(text);
  await shareAsync(file.uri, {
    mimeType: 'text/csv',
    UTI: 'public.comma-separated-values-text',
    dialogTitle: name,
  });
}

/**
 * Shared tables and pictures stay in the cache, since the receiving app may read them later. So does the picker's copy
 * of a file, if the app was closed before it was done with it. Never throws.
 */
export function forgetSharedFiles(): void {
  try {
    for (const entry of Paths.cache.list())
      if (/\.(csv|png)$|^DocumentPicker$/.test(entry.name)) entry.delete();
  } catch {
    // The system empties the cache in time, and signing out must go on.
  }
}
