import { act, fireEvent, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

type Name = string | RegExp;

/** Waits for the control to be visible and enabled, then presses it. */
export async function pressControl(role: 'button' | 'tab' | 'radio' | 'switch' | 'checkbox', name: Name) {
  const control = await screen.findByRole(role, { name, disabled: false });
  await fireEventAsync(control, 'press');
}

export function pressButton(name: Name) {
  return pressControl('button', name);
}

/** Both presses arrive before the next render. */
export async function pressButtonTwice(name: Name) {
  const button = await screen.findByRole('button', { name, disabled: false });
  await act(() => {
    fireEvent.press(button);
    fireEvent.press(button);
    return Promise.resolve();
  });
}

export async function fillField(label: Name, text: string) {
  await fireEventAsync(await screen.findByLabelText(label), 'changeText', text);
}

/** The screen on top of the stack is rendered last. */
export async function pullToRefresh() {
  for (const refreshControl of screen.UNSAFE_getAllByType(RefreshControl).slice(-1)) {
    await fireEventAsync(refreshControl, 'refresh');
  }
}

/** Wraps a change that comes from the device rather than from a touch, such as going offline. */
export async function changeDevice(applyChange: () => void) {
  await act(() => Promise.resolve().then(applyChange));
}

export async function waitUntilLoaded() {
  await waitFor(() => expect(screen.queryByLabelText('Loading')).toBeNull());
}
