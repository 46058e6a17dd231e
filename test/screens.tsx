import {createNavigationContainerRef} from '@react-navigation/native';
import {
  act,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import {AppView} from 'app/App';
import {Platform} from 'react-native';
import {startTestApp} from './app';
import {dialog, momentPicked} from './native/pickers';

/** The whole app on screen. Pass a started test app to prepare its state first. */
export async function renderApp(started = undefined) {
  const running = started ?? (await startTestApp());
  const navigation = createNavigationContainerRef();
  render(<AppView running={running} navigation={navigation} />);
  await act(async () => {});
  return {
    ...running,
    navigation,
    open: (name, params = undefined) =>
      act(async () => navigation.navigate(name, params)),
  };
}

/** Waits for a control and presses it. */
export async function press(name, role = 'button') {
  const control = await screen.findByRole(role, {name});
  await act(async () => fireEvent.press(control));
}

export async function type(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Chooses `2027-01-06` in a `DateField`, or `14:30` in a `TimeField`. */
export async function pick(label, text, tap = press) {
  await tap(label);
  if (Platform.OS === 'android') {
    return act(async () => dialog.answer(text));
  }
  const picker = await waitFor(() =>
    screen.UNSAFE_getByType('RNDateTimePicker'),
  );
  const timestamp = momentPicked(
    {...picker.props, value: picker.props.date},
    text,
  );
  fireEvent(picker, 'change', {nativeEvent: {timestamp}});
  await tap('Done');
}
