import {
  act,
  fireEvent,
  render,
  renderHook,
  screen,
} from '@testing-library/react-native';
import {RunningAppContext, useTask, useZodForm} from 'hooks';
import {useState} from 'react';
import {createLog} from 'runtime/log';
import {z} from 'zod';
import {Button, FormField, NumberField, Row} from '.';
import {numberInput, optionalNumberInput} from './inputRules';

const tap = (name, timestamp, pageY = 700) =>
  fireEvent.press(screen.getByRole('button', {name}), {
    nativeEvent: {timestamp, pageX: 100, pageY},
  });

test("a double tap does not hit what took the button's place", () => {
  const cancel = jest.fn();
  function Sender() {
    const [sent, setSent] = useState(false);
    return sent ? (
      <Row title="Cancel" onPress={cancel} />
    ) : (
      <Button title="Send" onPress={() => setSent(true)} />
    );
  }
  render(<Sender />);
  tap('Send', 1000);
  tap('Cancel', 1200, 710);
  expect(cancel).toHaveBeenCalledTimes(0);
  tap('Cancel', 1500);
  expect(cancel).toHaveBeenCalledTimes(1);
  tap('Cancel', 1600, 300);
  expect(cancel).toHaveBeenCalledTimes(2);
});

test('a form shows each error at its field, and saves numbers', async () => {
  const save = jest.fn();
  const schema = z.object({
    delay: numberInput.pipe(z.number().min(0, 'Too low')),
    low: optionalNumberInput,
  });
  function Form() {
    const {control, handleSubmit} = useZodForm(schema, {delay: '-1', low: 'x'});
    return (
      <>
        <FormField as={NumberField} control={control} name="delay" label="D" />
        <FormField as={NumberField} control={control} name="low" label="L" />
        <Button title="Save" onPress={handleSubmit(saved => save(saved))} />
      </>
    );
  }
  render(<Form />);
  const submit = () =>
    act(async () => fireEvent.press(screen.getByText('Save')));
  await submit();
  expect(screen.getByLabelText('D').props.accessibilityHint).toBe('Too low');
  expect(screen.getByLabelText('L').props.accessibilityHint).toMatch(/number/);
  fireEvent.changeText(screen.getByLabelText('D'), '2,5');
  fireEvent.changeText(screen.getByLabelText('L'), ' ');
  await submit();
  expect(save.mock.calls).toEqual([[{delay: 2.5, low: null}]]);
});

test('a task runs once at a time, can be cancelled, and logs what it throws', async () => {
  const log = createLog();
  const runs = [];
  const {result, unmount} = renderHook(
    () =>
      useTask(
        'Saving',
        job => new Promise((done, fail) => runs.push({...job, done, fail})),
      ),
    {
      wrapper: ({children}) => (
        <RunningAppContext value={{log}}>{children}</RunningAppContext>
      ),
    },
  );
  const start = () =>
    act(async () => {
      void result.current.start();
    });
  await start();
  await start();
  expect(runs).toHaveLength(1);
  act(() => runs[0].onProgress(1, 4));
  expect(result.current).toMatchObject({running: true, progress: 0.25});

  act(() => result.current.cancel());
  await start();
  await act(async () => runs[0].done('late'));
  expect(result.current).toMatchObject({running: true, value: undefined});
  await act(async () => runs[1].fail(new Error('full')));
  expect(result.current).toMatchObject({running: false, failed: true});
  expect(log.entries()[0].text).toBe('Saving failed: Error: full');

  await start();
  await act(async () => runs[2].done('saved'));
  expect(result.current).toMatchObject({failed: false, value: 'saved'});
  await start();
  unmount();
  expect(runs[3].signal.aborted).toBe(true);
});
