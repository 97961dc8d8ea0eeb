import type { AppStateStatus } from 'react-native';

type PromptAnswer = 'match' | 'authentication_failed' | 'lockout' | 'user_cancel';

type PermissionStatus = 'undetermined' | 'granted' | 'denied';

export interface NotificationRequest {
  identifier: string;
  content: { title: string; body: string };
  trigger: { type: string; date: number };
}

export interface FileToPick {
  name: string;
  text: string;
  /** Where it should differ from the text's. */
  size?: number;
}

const factorySettings = () => ({
  /** AsyncStorage. */
  storage: new Map<string, string>(),
  storageFull: false,
  secureStore: new Map<string, string>(),
  /** What the owner has set up. With the default, the app offers no lock. */
  security: 'none' as 'none' | 'passcode' | 'biometrics',
  /** The answers to the next prompts. A prompt beyond them is cancelled. */
  promptAnswers: [] as PromptAnswer[],
  prompts: 0,
  hiddenFromSwitcher: false,
  /** `answer` is what the user says when asked for permission. */
  notifications: {
    status: 'undetermined' as PermissionStatus,
    answer: 'granted' as PermissionStatus,
    scheduled: new Map<string, NotificationRequest>(),
    lastTapped: null as NotificationRequest | null,
    dismissals: 0,
  },
  /** The file system, by address. */
  files: new Map<string, Buffer>(),
  /** What the next picker hands over. With none, it is cancelled. */
  fileToPick: null as Promise<FileToPick> | null,
  /** What the share sheet was given. */
  shared: [] as { name: string; text: string }[],
  registeredTasks: new Set<string>(),
  appState: 'active' as AppStateStatus,
});

/** The phone behind the faked modules. It lasts through relaunches, and is new for each test. */
export const device = {
  ...factorySettings(),
  appStateListeners: new Set<(state: AppStateStatus) => void>(),
  networkListeners: new Set<(state: { isConnected: boolean }) => void>(),
};

export function resetDevice(): void {
  Object.assign(device, factorySettings());
}
