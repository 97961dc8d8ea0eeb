import { directionOf } from '@family-office/core/format/percentages';
import type { TextTone } from '@/components/Kit/Text';

const TONES = { up: 'gain', down: 'loss', flat: undefined } as const;

/** Read from the text as shown, so a colour never comes without its sign or gives away a masked one. */
export function toneOf(signedText: string): TextTone | undefined {
  return TONES[directionOf(signedText)];
}
