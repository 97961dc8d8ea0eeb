import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

/** Hands a picture of a view to the share sheet. */
export async function sharePictureOf(view: View, name: string): Promise<void> {
  const named = new File(Paths.cache, name);
  if (named.exists) named.delete();
  new File(await captureRef(view, { format: 'png' })).move(named);
  await shareAsync(named.uri, { mimeType: 'image/png', UTI: 'public.png', dialogTitle: name });
}
