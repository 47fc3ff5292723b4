import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState, Platform, type AppStateStatus } from 'react-native';

import { advanceTime } from './renderApp';

let actionCount = 0;

/** Returns how many taps and typed fields `perform` takes. */
export async function countActions(perform: () => Promise<void>): Promise<number> {
  const initialCount = actionCount;
  await perform();
  return actionCount - initialCount;
}

/** Taps the one visible control with the accessibility label `label`. */
export async function press(label: string | RegExp): Promise<void> {
  actionCount += 1;
  fireEvent.press(screen.getByLabelText(label));
  await advanceTime();
}

/** Replaces the text of the field with the accessibility label `label`. */
export async function typeText(label: string, text: string): Promise<void> {
  actionCount += 1;
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

/** Selects the option with `value` in the `SelectRow` named `label`, in the platform's own way. */
export async function selectOption(label: string, value: string): Promise<void> {
  if (Platform.OS === 'ios') await press(new RegExp(`^${label}, `));
  fireEvent(screen.getByTestId(`${label} picker`), 'valueChange', value);
  await (Platform.OS === 'ios' ? press('Done') : advanceTime());
}

/** Taps the control with `label` and selects `value` in the date or time dialog that opens. */
export async function pickDateOrTime(label: string | RegExp, value: string): Promise<void> {
  await press(label);
  fireEvent.changeText(screen.getByTestId('date-time-dialog'), value);
  await advanceTime();
}

/** Moves the app to the background or the foreground. */
export async function setAppState(status: AppStateStatus): Promise<void> {
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  AppState.currentState = status;
  await act(async () => {
    calls.forEach(([eventName, listener], index) => {
      const isRemoved = jest.mocked(results[index]?.value.remove).mock.calls.length > 0;
      if (eventName === 'change' && !isRemoved) listener(status);
    });
  });
  await advanceTime();
}
