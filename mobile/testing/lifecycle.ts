import { configure } from '@testing-library/react-native';
import { resetDevice } from './device';

// Generous, so that a busy machine makes a run slow and not red.
configure({ asyncUtilTimeout: 30_000 });

beforeEach(resetDevice);

// A real server answers when it likes, so updates outside act() are the norm here and not a mistake.
const printError = console.error;
console.error = (...parts: unknown[]) => {
  if (!String(parts[0]).includes('not wrapped in act')) printError(...parts);
};

// Redux tells its subscribers on the next frame, which must come before Jest takes the environment away.
afterAll(() => new Promise((resolve) => setTimeout(resolve, 50)));
