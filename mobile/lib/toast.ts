import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

export interface ToastContent {
  message: string;
  tone?: 'info' | 'success' | 'error';
  action?: { label: string; onPress: () => void };
}

const BRIEF_MS = 3500;
const LONG_MS = 8000;

export function showToast(content: ToastContent): void {
  const needsTime = content.action !== undefined || content.tone === 'error';
  Toast.show({ type: 'notice', props: content, visibilityTime: needsTime ? LONG_MS : BRIEF_MS });
  AccessibilityInfo.announceForAccessibility(content.message);
}
