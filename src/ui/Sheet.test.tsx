import BottomSheet from '@gorhom/bottom-sheet';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { Sheet } from './Sheet';
import { SheetHost } from './SheetHost';

function renderSheet({ animatedIndex }) {
  const onClose = jest.fn();
  render(<Sheet title="Status" onClose={onClose} />, { wrapper: SheetHost });
  screen.UNSAFE_getByType(BottomSheet).props.animatedIndex.set(animatedIndex);
  return onClose;
}

test('the backdrop closes an open sheet', () => {
  const onClose = renderSheet({ animatedIndex: 0 });

  fireEvent.press(screen.getByLabelText('Dismiss'));

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('the backdrop ignores a tap while the sheet is opening', () => {
  const onClose = renderSheet({ animatedIndex: -0.5 });

  fireEvent.press(screen.getByLabelText('Dismiss'));

  expect(onClose).not.toHaveBeenCalled();
});

test('a sheet that replaces another is mounted afresh', () => {
  render(<Sheet key="menu" title="Menu" onClose={jest.fn()} />, { wrapper: SheetHost });
  const firstInstance = screen.UNSAFE_getByType(BottomSheet).instance;

  screen.rerender(<Sheet key="confirmation" title="Delete?" onClose={jest.fn()} />);

  expect(screen.UNSAFE_getByType(BottomSheet).instance === firstInstance).toBe(false);
});
