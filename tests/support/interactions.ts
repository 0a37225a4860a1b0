import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { advanceTimers } from './renderApp';

type Name = string | RegExp;

async function pressControl(role: string, name: Name) {
  await userEvent.setup({ advanceTimers }).press(await screen.findByRole(role, { name }));
  await advanceTimers();
}

export const pressButton = (name: Name) => pressControl('button', name);
export const pressTab = (name: Name) => pressControl('tab', name);
export const pressRadio = (name: Name) => pressControl('radio', name);
export const pressSwitch = (name: Name) => pressControl('switch', name);
export const pressCheckbox = (name: Name) => pressControl('checkbox', name);

/** Replaces the text of the field with `label`, as a paste does. */
export async function enterText(label: Name, text: string) {
  await userEvent.setup({ advanceTimers }).paste(await screen.findByLabelText(label), text);
}

/** Presses a button twice before the first press has had any effect. */
export async function doubleTapButton(name: Name) {
  const button = await screen.findByRole('button', { name });
  fireEvent.press(button);
  fireEvent.press(button);
  await advanceTimers();
}
