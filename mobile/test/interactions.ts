import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

/** Waits for the control, presses it and flushes the promises that the press started. */
export async function pressControl(name: string, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await act(async () => {});
}

/** Both presses arrive before the next render, as those of a double tap can. */
export async function pressTwice(name: string) {
  const button = await screen.findByRole('button', { name });
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
}

export function typeText(label: string, text: string) {
  return act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
}

/** Requires fake timers. */
export function advanceTime(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export function setAppState(appState: AppStateStatus) {
  AppState.currentState = appState;
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  return act(async () => calls.forEach(([, listener]) => listener(appState)));
}
