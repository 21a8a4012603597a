import { ImpactFeedbackStyle, impactAsync } from 'expo-haptics';

export function triggerHaptic(): void {
  // The promise rejects on devices without a vibration motor, which must not fail the action.
  impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);
}
