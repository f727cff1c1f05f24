import { fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Notice } from './Notice';
import { Stepper } from './Stepper';
import { TextField } from './TextField';

const announce = jest.mocked(AccessibilityInfo.announceForAccessibility);

beforeEach(() => announce.mockClear());

function DayStepper() {
  const [value, setValue] = useState(2);
  return (
    <Stepper
      label="days"
      value={value}
      valueText={`${value} days`}
      maximum={9}
      onChange={setValue}
    />
  );
}

test('a field announces its error when it appears', () => {
  render(<TextField label="Name" hint="As on the register" />);

  screen.rerender(<TextField label="Name" errorMessage="Enter a name." />);

  expect(announce.mock.calls).toEqual([['Enter a name.']]);
});

test('a danger notice is announced', () => {
  render(<Notice tone="danger" title="Not saved" message="Try again." />);

  expect(announce.mock.calls).toEqual([['Not saved. Try again.']]);
});

test('an informational notice is not announced', () => {
  render(<Notice message="Weights add up to 90%." />);

  expect(announce).not.toHaveBeenCalled();
});

test('a stepper announces its value only after a step', () => {
  render(<DayStepper />);

  fireEvent.press(screen.getByLabelText('Increase days'));

  expect(announce.mock.calls).toEqual([['3 days']]);
});
