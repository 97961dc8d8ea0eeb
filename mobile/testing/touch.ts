import { act, fireEvent, fireEventAsync, screen, waitFor } from '@testing-library/react-native';

/** Waits until it is enabled. Its handler is not awaited, since that may be waiting for the answer to a question. */
export async function press(name: string | RegExp, role = 'button'): Promise<void> {
  const target = await screen.findByRole(role, { name, disabled: false });
  await act(async () => void fireEvent.press(target));
}

export const choose = (name: string | RegExp): Promise<void> => press(name, 'radio');

/** Picks an option from a field's sheet. */
export async function select(label: string, option: string | RegExp): Promise<void> {
  await press(new RegExp(`^${label}:`));
  await choose(option);
}

export async function type(label: string, text: string): Promise<void> {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}

export async function turn(label: string, on: boolean): Promise<void> {
  await waitFor(() => expect(screen.getByLabelText(label).props.disabled).toBeFalsy());
  fireEvent(screen.getByLabelText(label), 'valueChange', on);
}
