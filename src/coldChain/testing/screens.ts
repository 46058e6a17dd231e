/** The screens of an app on a fake clock, where time passes only after each thing that the person does. */
import {act, fireEvent, screen} from '@testing-library/react-native';
import {afterTest} from '../../../test/app';
import {pick as pickWith, renderApp} from '../../../test/screens';

let shown;

export const wait = (ms = 600) => act(() => shown.pass(ms));

export async function showApp(rig) {
  shown = await renderApp(rig);
  // A snackbar takes a while to go.
  afterTest(() => wait(10_000));
  await wait();
}

export async function open(route, params = undefined) {
  await shown.open(route, params);
  await wait();
  await wait();
}

export async function press(name, role = 'button') {
  await act(async () => fireEvent.press(screen.getByRole(role, {name})));
  await wait();
  await wait();
}

export const type = (label, text) =>
  act(async () => fireEvent.changeText(screen.getByLabelText(label), text));

export const pick = (label, text) => pickWith(label, text, press);
