import {render, screen} from '@testing-library/react-native';
import {AccessibilityInfo, Platform, View} from 'react-native';
import {Field} from './field';
import {Sheet} from './sheet';

const sheet = title => (
  <View>
    <Sheet key={title} title={title} onClose={() => {}}>
      <Field label="Name" error={`${title} is wrong`} />
    </Sheet>
  </View>
);

test('on iOS a sheet waits for the one that it replaces to leave', async () => {
  render(sheet('First'));
  expect(screen.getByText('First')).toBeTruthy();
  screen.rerender(sheet('Second'));
  expect(screen.queryByText('Second') === null).toBe(Platform.OS === 'ios');
  expect(await screen.findByText('Second')).toBeTruthy();
});

test("a field's error is spoken", () => {
  render(sheet('Third'));
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Third is wrong',
  );
});
