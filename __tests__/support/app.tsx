import { act, fireEvent, render, screen } from '@testing-library/react-native';
import App from '../../App';

/** Runs timers and pending promises, including animations of modals. */
export function advanceTime(durationMs = 1000) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Cold-starts the whole app on `device`. */
export async function launchApp(device) {
  device.manager?.stop();
  render(<App services={device.services} />);
  await advanceTime();
  await advanceTime();
}

export async function pressControl(name, role = 'button') {
  // The last match is the one in the topmost screen or dialog.
  fireEvent.press((await screen.findAllByRole(role, { name })).at(-1));
  await advanceTime();
}

export async function typeText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime();
}

export async function pickDateTime(label, value) {
  await pressControl(new RegExp(`^${label}:`));
  fireEvent.changeText(screen.getByTestId('date-time-picker'), value);
}

export async function selectOption(label, optionName) {
  await pressControl(new RegExp(`^${label}:`));
  await pressControl(new RegExp(optionName), 'radio');
}

export async function openFromMenu(linkName) {
  await pressControl('Menu');
  await pressControl(linkName, 'link');
}

export async function setOnline(device, isOnline) {
  act(() => device.setOnline(isOnline));
  await advanceTime();
}
