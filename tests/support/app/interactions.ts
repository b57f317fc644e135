import { fireEvent, screen, userEvent } from '@testing-library/react-native';

type Role = 'button' | 'checkbox' | 'link' | 'tab';

/** Waits until the control exists and is enabled, and presses it. */
export async function pressControl(name: string | RegExp, role: Role = 'button'): Promise<void> {
  await userEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

/** Waits until the field exists, and replaces its text. */
export async function fillField(label: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}
