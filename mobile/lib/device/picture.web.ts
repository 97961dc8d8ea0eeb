import type { View } from 'react-native';
import { download } from './files.web';

/** A browser downloads the picture. The library that draws it is large, so it loads on first use. */
export async function sharePictureOf(view: View, name: string): Promise<void> {
  const { default: viewShot } = await import('react-native-view-shot/src/RNViewShot.web');
  // A canvas cannot draw tabular figures, and would leave gaps where they had been measured.
  for (const text of (view as unknown as HTMLElement).querySelectorAll<HTMLElement>('div, span')) {
    text.style.fontVariant = 'normal';
  }
  download(name, await viewShot.captureRef(view, { format: 'png', result: 'data-uri' }));
}
