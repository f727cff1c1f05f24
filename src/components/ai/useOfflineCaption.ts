import { OFFLINE_TITLE } from './aiFailures';
import { useConnectionState } from './useConnectionState';

/** In a narrower window a toolbar has no room for the caption, and displays an offline icon. */
export const CAPTION_MINIMUM_WINDOW_WIDTH = 360;

interface OfflineCaption {
  /** "Needs a connection" while offline, otherwise `undefined`. */
  caption: string | undefined;
  /** `label`, followed by the caption if there is one. */
  accessibleName: string;
}

/** For a control that starts an AI task. It stays enabled: its screen offers the manual alternative. */
export function useOfflineCaption(label: string): OfflineCaption {
  // Assuming a connection avoids a second render in the usual case.
  const { isConnected } = useConnectionState(true);
  return isConnected === false
    ? { caption: OFFLINE_TITLE, accessibleName: `${label}, ${OFFLINE_TITLE}` }
    : { caption: undefined, accessibleName: label };
}
