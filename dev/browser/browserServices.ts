import type { Services } from '@/services/types';

import { BrowserDatePicker } from './BrowserDatePicker';
import { browserDocumentPicker, browserSharing } from './browserFiles';
import { browserPrinting } from './browserPrinting';

/** Stand-ins for the services that do not run in the browser preview. */
export const BROWSER_SERVICES: Partial<Services> = {
  sharing: browserSharing,
  printing: browserPrinting,
  documentPicker: browserDocumentPicker,
  systemSettings: {
    openAppSettings: async () => alert('On a phone, this opens the system settings.'),
  },
  temporaryFiles: { deleteTemporaryFiles: () => undefined },
  deviceSecurity: {
    authenticate: async () => (confirm('Stand-in for biometrics. Unlock?') ? 'success' : 'failure'),
    setAppSwitcherCovered: async () => undefined,
  },
  DatePicker: BrowserDatePicker,
};
