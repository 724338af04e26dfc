import { fireEvent, screen } from '@testing-library/react-native';

import { PICKER_INPUT_LABEL } from '@dev/fakes/FakeDatePicker';

import { flushPendingWork } from './renderApp';

export async function pressControl(role, name) {
  const control = await screen.findByRole(role, { name });
  // The handler's promise is not awaited, because it can stay pending until a dialog is answered.
  await flushPendingWork(() => void fireEvent.press(control));
}

export function pressButton(name) {
  return pressControl('button', name);
}

export async function enterText(label, text) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Opens the picker behind the button `name` and chooses `value`, a `LocalDate` or a `LocalTime`. */
export async function pickValue(name, value) {
  await pressButton(name);
  await enterText(PICKER_INPUT_LABEL, value);
  await pressButton('Done');
}

export async function chooseMode(name) {
  await pressButton(/^Switch mode/);
  await pressControl('radio', name);
}
