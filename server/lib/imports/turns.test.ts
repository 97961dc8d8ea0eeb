import { expect, test } from 'vitest';
import { inTurn } from './turns';

test('large files go one at a time beside small ones, and a long line is refused', async () => {
  const LARGE = 20_000_000;
  const started = [];
  let release;
  const held = new Promise((resolve) => (release = resolve));
  const line = [1, 2, 3].map((place) => inTurn(LARGE, () => (started.push(place), held)));

  expect(() => inTurn(LARGE, async () => 4)).toThrow('busy with other imports');
  expect(await inTurn(100, async () => [...started])).toEqual([1]);
  release();
  await Promise.all(line);
  expect(started).toEqual([1, 2, 3]);
  expect(await inTurn(LARGE, async () => 4)).toBe(4);
});
