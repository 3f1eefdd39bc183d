import { Picker } from '@react-native-picker/picker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { App } from '@/app/App';
import { completeOnboarding } from '@/features/onboarding/onboarding-slice';
import { updatePreferences } from '@/store/preferences-slice';
import { recordsApi, type RECORD_TAGS } from '@/store/records-api';
import { emitAppState } from './app-state';
import { startRuntime, type TestRuntime } from './start-runtime';

/** Starts `action`, then lets promises, queries and navigation finish. An open dialog stays open. */
export async function runAndSettle(action: () => unknown = () => {}) {
  await act(async () => void action());
  await act(() => jest.advanceTimersByTimeAsync(100));
}

/** Advances the fake timers by `durationMs`, and renders the resulting updates. */
export function advanceTime(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders the whole app with onboarding complete, and with no data unless `app` is given. */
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

export async function pressButton(name: string | RegExp) {
  const element = await screen.findByRole('button', { name });
  await runAndSettle(() => fireEvent.press(element));
}

/** Presses twice with no render in between. */
export async function doubleTapButton(name: string) {
  const element = await screen.findByRole('button', { name });
  await runAndSettle(() => {
    fireEvent.press(element);
    fireEvent.press(element);
  });
}

export async function selectRadio(name: string) {
  const element = await screen.findByRole('radio', { name });
  await runAndSettle(() => fireEvent.press(element));
}

export async function typeText(label: string | RegExp, text: string) {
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
  if (Platform.OS === 'ios') await pressButton(new RegExp(`^${label}, `));
  const picker = screen
    .UNSAFE_getAllByType(Picker)
    .findLast((element) => element.props.accessibilityLabel === label)!;
  const option = picker.props.children.find((item) => item.props.label === optionLabel);
  await runAndSettle(() => picker.props.onValueChange(option.props.value));
}

/** Changes the app state to background, then to active. */
export function resumeApp() {
  return runAndSettle(() => ['background', 'active'].forEach(emitAppState));
}

export function setPreferences({ store }: TestRuntime, changes: Parameters<typeof updatePreferences>[0]) {
  return runAndSettle(() => store.dispatch(updatePreferences(changes)));
}

/** Makes screens refetch after a test has written to the database directly. */
export function invalidateRecords({ store }: TestRuntime, tag: (typeof RECORD_TAGS)[number]) {
  return runAndSettle(() => store.dispatch(recordsApi.util.invalidateTags([tag])));
}
