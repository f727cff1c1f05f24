import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { KeepAwake } from '@/services/types';

/** Expo's development tools hold the default tag. */
const KEEP_AWAKE_TAG = 'gradebook';

// On Android both calls reject when the activity is gone, and its window flag is gone with it.
export const expoKeepAwake: KeepAwake = {
  activate() {
    activateKeepAwakeAsync(KEEP_AWAKE_TAG).catch(() => undefined);
  },
  deactivate() {
    deactivateKeepAwake(KEEP_AWAKE_TAG).catch(() => undefined);
  },
};
