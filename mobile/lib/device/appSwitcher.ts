import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

const FULL_BLUR = 1;

/** Keeps the app's content out of the app switcher until the returned function is called. */
export function hideFromAppSwitcher(): () => void {
  if (Platform.OS === 'ios') {
    void ScreenCapture.enableAppSwitcherProtectionAsync(FULL_BLUR);
    return () => void ScreenCapture.disableAppSwitcherProtectionAsync();
  }
  // Android offers this only together with a ban on screenshots.
  void ScreenCapture.preventScreenCaptureAsync();
  return () => void ScreenCapture.allowScreenCaptureAsync();
}
