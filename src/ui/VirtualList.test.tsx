import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { VirtualList } from './VirtualList';

function NameList({ names }) {
  return <VirtualList data={names} renderItem={({ item }) => <Text>{item}</Text>} />;
}

function findLayoutHandler(element) {
  return element.props.onLayout ?? findLayoutHandler(element.parent);
}

test('a late layout event from a removed row is ignored', async () => {
  render(<NameList names={['Amara', 'Ben']} />);
  const handleLayout = findLayoutHandler(await screen.findByText('Ben'));

  screen.rerender(<NameList names={['Amara']} />);

  expect(() => handleLayout({ nativeEvent: { layout: { width: 390, height: 56 } } })).not.toThrow();
});
