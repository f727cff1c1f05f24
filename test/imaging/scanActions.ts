import { act, screen, waitFor } from '@testing-library/react-native';

import { openQueue } from '@test/queueActions';
import { openAssignment, press, pressKeys } from '@test/userActions';

/** Opens Page scan from the queue, for its first unmarked student. */
export async function openPageScan() {
  await openQueue();
  await pressKeys(/^Scan this paper/);
}

/** Waits for the queue, and then for the deferred unmount effects of Page scan. */
export async function waitUntilScanClosed() {
  await screen.findByLabelText(/^Scan this paper/);
  await act(() => new Promise((resolve) => setTimeout(resolve, 20)));
}

export async function openBatchScan() {
  await openAssignment();
  await press('Scan stack');
}

/** Like `press`, for a control with this exact label. It is much faster on a long screen. */
export async function pressLabel(label) {
  await waitFor(() => expect(screen.getByLabelText(label)).toBeEnabled());
  await pressKeys(label);
}

export async function takePhotos(photoCount = 1) {
  for (let index = 0; index < photoCount; index += 1) await pressLabel('Take photo');
}
