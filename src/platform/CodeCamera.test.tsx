import {act, render} from '@testing-library/react-native';
import {CodeCamera} from 'platform/CodeCamera';
import {Platform} from 'react-native';
import {camera} from '../../test/native/camera';

function open(first = {}) {
  const calls = {
    onCode: jest.fn(),
    onReady: jest.fn(),
    onUnavailable: jest.fn(),
  };
  const element = props => (
    <CodeCamera active torch={false} {...calls} {...props} />
  );
  const {rerender} = render(element(first));
  return {...calls, set: props => rerender(element(props))};
}

beforeEach(camera.reset);

test('reports each code that has text, from one output across renders', () => {
  const {onCode, onReady, set} = open();
  set({});
  act(() => camera.show('one', undefined, 'two'));
  expect(onCode.mock.calls).toEqual([['one'], ['two']]);
  expect(onReady.mock.calls).toEqual([[{hasTorch: true}]]);
  expect(camera.outputsMade).toBe(1);
  expect(camera.callbacksSet).toBe(Platform.OS === 'ios' ? 1 : 0);
});

test('lets go of the camera while inactive, and lights the torch again after', () => {
  const {onCode, onUnavailable, set} = open({torch: true});
  expect(camera.isTorchOn()).toBe(true);
  set({torch: true, active: false});
  act(() => camera.show('unseen'));
  expect(camera.isRunning()).toBe(false);
  set({torch: true});
  expect(camera.isTorchOn()).toBe(true);
  expect(onCode).not.toHaveBeenCalled();
  expect(onUnavailable).not.toHaveBeenCalled();
});

test('never sets a torch that is not there', () => {
  camera.hasTorch = false;
  const {onReady} = open({torch: true});
  expect(onReady).toHaveBeenCalledWith({hasTorch: false});
  expect(camera.isTorchOn()).toBe(false);
});

test('is unavailable with no camera', () => {
  camera.exists = false;
  const {onReady, onUnavailable} = open();
  expect(onUnavailable).toHaveBeenCalled();
  expect(onReady).not.toHaveBeenCalled();
});

test('scans on after an error that leaves the camera running', () => {
  const {onCode, onUnavailable} = open();
  act(camera.fail);
  act(() => camera.show('code'));
  expect(onCode).toHaveBeenCalledWith('code');
  expect(onUnavailable).not.toHaveBeenCalled();
});
