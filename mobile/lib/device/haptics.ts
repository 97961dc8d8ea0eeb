import * as Haptics from 'expo-haptics';

// A phone without a haptic engine refuses, and nothing depends on the tap being felt.
const ignore = (): void => undefined;

/** Something was picked up, put down or switched. */
export function feelImpact(): void {
  Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium).catch(ignore);
}

/** Something moved one step. */
export function feelTick(): void {
  Haptics.selectionAsync().catch(ignore);
}
