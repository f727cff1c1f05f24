import { act, fireEvent, screen } from '@testing-library/react-native';

import { press } from './userActions';

/** Opens the marking queue from the Mark tab. */
export async function openQueue(title = 'Photosynthesis quiz') {
  await press('Mark', 'tab');
  await press(new RegExp(`^(Start|Continue) marking ${title}`));
  await screen.findByLabelText('Marking options');
}

export async function longPressCard() {
  await act(async () => fireEvent(screen.getByTestId('paper-card'), 'longPress'));
}
