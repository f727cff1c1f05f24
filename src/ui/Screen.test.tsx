import { fireEvent, render, screen } from '@testing-library/react-native';
import { ScrollView, Text, View } from 'react-native';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { Screen } from './Screen';
import { ToastProvider } from './ToastProvider';

const TAB_BAR_HEIGHT = 77;

/** Returns the view that moves with the keyboard. */
function renderAboveTabBar(keyboardHeight, windowHeight = 800) {
  jest
    .mocked(useReanimatedKeyboardAnimation)
    .mockReturnValue({ height: { get: () => -keyboardHeight } });
  jest.mocked(useSafeAreaFrame).mockReturnValue({ height: windowHeight });
  View.prototype.measure.mockImplementation((onMeasure) =>
    onMeasure(0, 0, 600, 700 - TAB_BAR_HEIGHT, 0, 100),
  );
  render(<Screen footer={<Text>Save</Text>} />, { wrapper: ToastProvider });
  fireEvent(screen.UNSAFE_getByType(ScrollView), 'layout');
  return screen.root.find(({ props }) => props.style?.transform !== undefined);
}

test('a footer above the tab bar rests on the keyboard', () => {
  const stickyView = renderAboveTabBar(300);

  expect(stickyView.props.style.transform).toEqual([{ translateY: TAB_BAR_HEIGHT - 300 }]);
});

test('a keyboard that is lower than the tab bar does not move the footer', () => {
  const stickyView = renderAboveTabBar(55);

  expect(stickyView.props.style.transform).toEqual([{ translateY: 0 }]);
});

test('a window height from before a rotation does not lift the footer', () => {
  const stickyView = renderAboveTabBar(0, 500);

  expect(stickyView.props.style.transform).toEqual([{ translateY: 0 }]);
});

test('a focused field is scrolled clear of a tall footer', () => {
  const footerHeight = 240;
  const stickyView = renderAboveTabBar(300);

  fireEvent(stickyView, 'layout', { nativeEvent: { layout: { height: footerHeight } } });

  expect(screen.UNSAFE_getByType(ScrollView).props.bottomOffset).toBeGreaterThan(footerHeight);
});
