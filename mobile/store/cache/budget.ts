import type { CachedAnswer } from './actions';

// Android's AsyncStorage holds 6 MB, and 2 MB an entry. Base64 adds a third, and the queue needs room too.
const MAX_CACHE_BYTES = 3_000_000;
export const MAX_ANSWER_BYTES = 1_400_000;
export const MAX_ANSWERS = 200;

const sizes = new WeakMap<object, number>();

function bytesOf(data: unknown): number {
  const measure = (): number => new TextEncoder().encode(JSON.stringify(data)).length;
  if (typeof data !== 'object' || data === null) return measure();
  const bytes = sizes.get(data) ?? measure();
  sizes.set(data, bytes);
  return bytes;
}

/**
 * Picks what the device keeps: first what is on screen, oldest screen first so that Home leads, then the newest.
 * `surplus` fits nowhere and is on no screen, so it can leave memory too.
 */
export function chooseAnswers(
  answers: CachedAnswer[],
  isShown: (answer: CachedAnswer) => boolean,
): { kept: CachedAnswer[]; surplus: CachedAnswer[] } {
  const newestFirst = (a: CachedAnswer, b: CachedAnswer): number =>
    b.entry.fulfilledTimeStamp - a.entry.fulfilledTimeStamp;
  const ranked = [
    ...answers.filter(isShown),
    ...answers.filter((answer) => !isShown(answer)).sort(newestFirst),
  ];

  const kept: CachedAnswer[] = [];
  const surplus: CachedAnswer[] = [];
  let room = MAX_CACHE_BYTES;
  for (const answer of ranked) {
    const bytes = bytesOf(answer.entry.data);
    if (kept.length < MAX_ANSWERS && bytes <= Math.min(room, MAX_ANSWER_BYTES)) {
      kept.push(answer);
      room -= bytes;
    } else if (!isShown(answer)) {
      surplus.push(answer);
    }
  }
  return { kept, surplus };
}
