import {createNavigationContainerRef} from '@react-navigation/native';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {AppView} from 'app/App';
import {startTestApp} from './app';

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
