import * as Haptics from 'expo-haptics';

export const haptics = {
  picked: (): void => void Haptics.selectionAsync(),
  tapped: (): void => void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  succeeded: (): void => void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
};
