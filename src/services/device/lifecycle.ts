import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState, Linking } from 'react-native';

import { onAppBackground } from '../../../modules/depth-scanner';
import type { Lifecycle } from '../AppServices';

let wakeLockCount = 0;

export const lifecycle: Lifecycle = {
  // On Android, AppState also reports `background` under a permission prompt or share sheet.
  onBackground: onAppBackground,
  onForeground(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') {
        listener();
      }
    });
    return () => subscription.remove();
  },
  keepAwake() {
    // The screen stays on while any tag is active, so each caller has its own.
    wakeLockCount += 1;
    const tag = `breakline-${wakeLockCount}`;
    // On Android both calls reject without an activity, and then no screen needs to stay on.
    activateKeepAwakeAsync(tag).catch(() => {});
    return () => {
      deactivateKeepAwake(tag).catch(() => {});
    };
  },
  openSystemSettings: () => Linking.openSettings(),
};
