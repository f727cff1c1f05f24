import { act, render, screen } from '@testing-library/react-native';

import { ServicesContext } from '@/services/ServicesContext';
import { createTestConnectivity } from '@test/createTestConnectivity';

import { AiButton } from './AiButton';

test('the caption and accessible name follow the connection', async () => {
  const connectivity = createTestConnectivity(false);
  await render(
    <ServicesContext value={{ connectivity }}>
      <AiButton label="Draft" onPress={jest.fn()} />
    </ServicesContext>,
  );
  await screen.findByLabelText('Draft, Needs a connection');
  expect(screen.getByText('Needs a connection')).toBeOnTheScreen();

  await act(() => connectivity.setIsConnected(true));

  expect(screen.getByLabelText('Draft')).toHaveTextContent('Draft');
});
