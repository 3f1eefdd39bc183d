import { Picker } from '@react-native-picker/picker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { App } from '@/app/App';
import { completeOnboarding } from '@/features/onboarding/onboarding-slice';
import { emitAppState } from './app-state';
import { startRuntime, type TestRuntime } from './start-runtime';

/** Starts `action`, then lets promises, queries and navigation finish. An open dialog stays open. */
export async function runAndSettle(action: () => unknown = () => {}) {
  await act(async () => void action());
  await act(() => jest.advanceTimersByTimeAsync(100));
}

/** Renders the whole app with onboarding behind it, and with no data unless `app` is given. */
export async function renderApp(app?: TestRuntime) {
  const testRuntime = app ?? (await startRuntime());
  testRuntime.store.dispatch(completeOnboarding());
  return launchApp(testRuntime);
}

/** Renders the whole app in whatever state `testRuntime` has, which is onboarding after a fresh install. */
export async function launchApp(testRuntime: TestRuntime) {
  render(<App runtime={testRuntime.runtime} />);
  await runAndSettle();
  return testRuntime;
}

export async function press(name: string | RegExp, role = 'button') {
  const element = await screen.findByRole(role, { name });
  await runAndSettle(() => fireEvent.press(element));
}

export async function typeText(label: string, text: string) {
  const element = await screen.findByLabelText(label);
  await runAndSettle(() => fireEvent.changeText(element, text));
}

export async function setSwitch(name: string, isOn: boolean) {
  const element = await screen.findByRole('switch', { name });
  await runAndSettle(() => fireEvent(element, 'valueChange', isOn));
}

export async function openTab(name: string) {
  const element = await screen.findByLabelText(name);
  await runAndSettle(() => fireEvent.press(element));
}

/** Answers the open confirmation dialog. */
export function answerDialog({ services }: TestRuntime, isConfirmed: boolean) {
  return runAndSettle(() => services.dialogs.openDialog.get()!.answer(isConfirmed));
}

/** Sets one half of a date and time field, as in `pickDateTime('Started: date', '2027-01-09')`. */
export async function pickDateTime(label: string, value: string) {
  const element = await screen.findByLabelText(label);
  await runAndSettle(() => fireEvent(element, 'change', { target: { value } }));
}

export async function pickOption(label: string, optionLabel: string) {
  if (Platform.OS === 'ios') await press(new RegExp(`^${label}, `));
  const picker = screen
    .UNSAFE_getAllByType(Picker)
    .findLast((element) => element.props.accessibilityLabel === label)!;
  const option = picker.props.children.find((item) => item.props.label === optionLabel);
  await runAndSettle(() => picker.props.onValueChange(option.props.value));
}

/** Sends the app to the background and brings it back. */
export function resumeApp() {
  return runAndSettle(() => ['background', 'active'].forEach(emitAppState));
}
