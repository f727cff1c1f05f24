import { act, fireEvent, screen } from '@testing-library/react-native';

/** Does not await the handler, which may itself be waiting for the next tap. */
export function tapControl(control) {
  return act(async () => void fireEvent.press(control));
}

/** Waits for an enabled control and taps it. A string `name` matches its label or one whole text. */
export async function press(name: string | RegExp, role = 'button') {
  const control = await screen.findByRole(role, { name, disabled: false });
  await tapControl(control);
}

export async function fillField(label: string, text: string) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

/** Taps keypad keys by label, which is much faster to query than a role. */
export async function pressKeys(...labels: string[]) {
  for (const label of labels) {
    const key = await screen.findByLabelText(label);
    await tapControl(key);
  }
}

/** Types a whole number on the score keypad and presses Enter. */
export function enterScore(score: number) {
  return pressKeys(...String(score), 'Enter');
}

/** Opens a class from the Classes list, on `segmentLabel` if given. */
export async function openClass(className = '10B Biology', segmentLabel?: string) {
  await press(className);
  await screen.findByLabelText('Class actions');
  if (segmentLabel) await press(segmentLabel, 'tab');
}

/** Opens Assignment detail from the Classes list. */
export async function openAssignment(title = 'Photosynthesis quiz', className?: string) {
  await openClass(className);
  await press(title);
}
