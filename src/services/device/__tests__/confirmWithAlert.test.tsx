import { Alert } from 'react-native';

import { confirmWithAlert } from '../confirmWithAlert';

function openAlert() {
  const alert = jest.spyOn(Alert, 'alert').mockImplementation(() => {});
  const answer = confirmWithAlert({ title: 'Delete?', message: '', confirmLabel: 'Delete' });
  const [, , buttons, options] = alert.mock.lastCall!;
  return { answer, buttons, options };
}

test.each([
  ['Delete', true],
  ['Cancel', false],
])('answers %s with %s', async (label, expected) => {
  const { answer, buttons } = openAlert();
  buttons?.find((button) => button.text === label)?.onPress?.();
  await expect(answer).resolves.toBe(expected);
});

test('treats the Android back button as a cancel', async () => {
  const { answer, options } = openAlert();
  options?.onDismiss?.();
  await expect(answer).resolves.toBe(false);
});
