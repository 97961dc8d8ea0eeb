import type { Locator, Page } from '@playwright/test';

interface Point {
  x: number;
  y: number;
}

const STEP_LENGTH = 16;

export interface Finger {
  moveTo(point: Point): Promise<void>;
  lift(): Promise<void>;
}

const HOLD_MS = 650;
const REST_MS = 120;

/** On the page's own clock, so that it ends after the page's shorter timers however slow the machine is. */
const keepStill = (page: Page, ms: number) =>
  page.evaluate(`new Promise((resolve) => setTimeout(() => requestAnimationFrame(resolve), ${ms}))`);

export async function centreOf(target: Locator): Promise<Point> {
  // A trial tap waits until the target is in view, still and not covered.
  await target.tap({ trial: true });
  const { x, y, width, height } = (await target.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

/** Puts a finger on the screen. These are the browser's own touch events, so it scrolls as it would for a user. */
export async function touch(page: Page, start: Point): Promise<Finger> {
  const session = await page.context().newCDPSession(page);
  const send = (type: 'touchStart' | 'touchMove' | 'touchEnd', ...touchPoints: Point[]) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  let at = start;
  await send('touchStart', at);

  return {
    async moveTo(end) {
      const steps = Math.ceil(Math.hypot(end.x - at.x, end.y - at.y) / STEP_LENGTH);
      for (let left = steps; left > 0; left--) {
        at = { x: at.x + (end.x - at.x) / left, y: at.y + (end.y - at.y) / left };
        await send('touchMove', at);
      }
      // A finger that leaves at speed starts a fling, and Chromium spends the next tap on stopping it.
      await keepStill(page, REST_MS);
    },
    async lift() {
      await send('touchEnd');
      await session.detach();
    },
  };
}

export async function swipe(target: Locator, direction: 'left' | 'right'): Promise<void> {
  const { x, y } = await centreOf(target);
  const reach = direction === 'left' ? -70 : 70;
  const finger = await touch(target.page(), { x: x - reach, y });
  await finger.moveTo({ x: x + reach, y });
  await finger.lift();
}

/** Holds a row of a reorderable list until it can be dragged. */
export async function hold(target: Locator): Promise<Finger & { start: Point }> {
  const page = target.page();
  const start = await centreOf(target);
  const finger = await touch(page, start);
  await keepStill(page, HOLD_MS);
  return { ...finger, start };
}

/** Drags a row until its centre is `offset` below where the other's was. */
export async function dragOnto(target: Locator, other: Locator, offset = 0): Promise<void> {
  const { y } = await centreOf(other);
  const finger = await hold(target);
  await finger.moveTo({ x: finger.start.x, y: y + offset });
  await finger.lift();
}
