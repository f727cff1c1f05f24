import { fireEvent, render, screen } from '@testing-library/react-native';

import { WholeWordText } from './WholeWordText';

test('a truncated name keeps its full text for screen readers', () => {
  const name = 'Max Wolfeschlegelsteinhausen';
  render(<WholeWordText maxFontSizeMultiplier={1}>{name}</WholeWordText>);

  fireEvent(screen.getByText(name), 'layout', { nativeEvent: { layout: { width: 140 } } });

  expect(screen.getByLabelText(name)).toHaveTextContent('Max Wolfeschlegelsteinh…');
});
