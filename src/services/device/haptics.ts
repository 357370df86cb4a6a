import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';

import type { Haptics } from '../AppServices';

const PLAYERS: Record<Parameters<Haptics['play']>[0], () => Promise<void>> = {
  selection: selectionAsync,
  impact: () => impactAsync(ImpactFeedbackStyle.Medium),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
};

export const haptics: Haptics = {
  play(feedback) {
    // A haptic only accompanies something on screen, so its failure needs no handling.
    PLAYERS[feedback]().catch(() => {});
  },
};
