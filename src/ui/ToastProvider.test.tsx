import { fireEvent, render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { Button } from './Button';
import { Screen } from './Screen';
import { ToastProvider, useToast } from './ToastProvider';

function SaveScreen() {
  const showToast = useToast();
  const footer = <Button label="Save" onPress={() => showToast({ message: 'Saved.' })} />;
  return <Screen layout="fill" footer={footer} />;
}

function getBottomOffset(element) {
  return StyleSheet.flatten(element.props.style)?.bottom ?? getBottomOffset(element.parent);
}

test('a toast stays above a tall footer', () => {
  const footerHeight = 240;
  render(<SaveScreen />, { wrapper: ToastProvider });
  const saveButton = screen.getByLabelText('Save');
  fireEvent(saveButton, 'layout', { nativeEvent: { layout: { height: footerHeight } } });

  fireEvent.press(saveButton);

  expect(getBottomOffset(screen.getByText('Saved.'))).toBeGreaterThan(footerHeight);
});
