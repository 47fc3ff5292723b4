import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

/** Confirms an add, delete or star. A device without a haptic engine rejects, which is harmless. */
export function playConfirmationHaptic(): void {
  impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);
}
