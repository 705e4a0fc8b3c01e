import { act, fireEvent, screen } from '@testing-library/react-native';

import { useToast } from '~/hooks/useToast';

import { renderHookWithProviders } from '../../../test/render';

afterEach(() => jest.useRealTimers());

it('removes a toast after its timeout', async () => {
  const { result } = await renderHookWithProviders(useToast);
  jest.useFakeTimers();
  act(() => result.current.showToast({ message: 'Link copied' }));
  const toast = screen.getByText('Link copied');

  act(() => jest.advanceTimersByTime(3500));

  expect(toast).not.toBeOnTheScreen();
});

it('runs the action of a toast when its button is pressed', async () => {
  const onPress = jest.fn();
  const { result } = await renderHookWithProviders(useToast);
  act(() => result.current.showToast({ message: 'Ready', action: { label: 'View', onPress } }));

  fireEvent.press(screen.getByRole('button', { name: 'View' }));

  expect(onPress).toHaveBeenCalledTimes(1);
});
