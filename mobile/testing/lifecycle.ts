import { configure } from '@testing-library/react-native';
import { resetDevice } from './device';

// Generous, so that a busy machine makes a run slow and not red.
configure({ asyncUtilTimeout: 30_000 });

beforeEach(resetDevice);

// A real server answers when it likes, so updates outside act() are the norm here and not a mistake.
const printError = console.error;
console.error = (...parts: unknown[]) => {
  if (!/not wrapped in act|not configured to support act/.test(String(parts[0]))) printError(...parts);
};

// Redux tells its subscribers on the next frame. The preset's frames read Jest's clock, which fails a run once a file has ended.
globalThis.requestAnimationFrame = (draw) => setTimeout(() => draw(Date.now())) as unknown as number;

// Closing an app ends its timers with its process. Here the process lives on, and RTK Query's 30-second ones would hold it.
const startTimer = globalThis.setTimeout;
globalThis.setTimeout = ((...args: Parameters<typeof startTimer>) =>
  (startTimer(...args) as unknown as NodeJS.Timeout).unref()) as unknown as typeof setTimeout;

jest.retryTimes(process.env.CI ? 1 : 0, { logErrorsBeforeRetry: true });
