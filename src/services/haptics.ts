import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { ignore } from '@/domain/ignore';

const FEEDBACK = {
  light: () => impactAsync(ImpactFeedbackStyle.Light),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

export function feel(kind: keyof typeof FEEDBACK): void {
  FEEDBACK[kind]().catch(ignore);
}
