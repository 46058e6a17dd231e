import {act, render, screen} from '@testing-library/react-native';
import {useState} from 'react';
import {Platform} from 'react-native';
import {DEFAULT_REGION, setRegion} from 'tools/region';
import {dialog} from '../../test/native/pickers';
import {REGIONS} from '../../test/regions';
import {pick, press} from '../../test/screens';
import {DateField, TimeField} from '.';

afterEach(() => setRegion(DEFAULT_REGION));

function show(Kind, props = {}) {
  const values = [];
  function Form() {
    const [value, setValue] = useState(props.value ?? '');
    const change = text => {
      values.push(text);
      setValue(text);
    };
    return <Kind label="When" {...props} value={value} onChangeText={change} />;
  }
  render(<Form />);
  return values;
}

test.each([
  ['en-GB', DateField, '2027-03-28', '28 Mar 2027', {firstDayOfWeek: 1}],
  ['en-US', DateField, '2027-03-28', 'Mar 28, 2027', {firstDayOfWeek: 0}],
  ['de-DE', TimeField, '23:30', '23:30', {is24Hour: true}],
  ['en-US', TimeField, '00:05', '12:05 AM', {is24Hour: false}],
])(
  '%s %#: a choice is held in one form and shown in the local one',
  async (tag, Kind, text, shown, options) => {
    setRegion(REGIONS[tag]);
    const values = show(Kind);
    await pick('When', text);
    expect(values).toEqual([text]);
    expect(screen.getByRole('button', {name: 'When'})).toHaveTextContent(
      shown,
      {exact: false},
    );
    // The picker of iOS takes both from the system.
    if (Platform.OS === 'android') {
      expect(dialog.options).toMatchObject(options);
    }
  },
);

test('both ends of a range can be chosen, and no day beyond', async () => {
  const values = show(DateField, {min: '2026-04-03', max: '2026-04-05'});
  await pick('When', '2026-04-03');
  await pick('When', '2026-04-05');
  await expect(pick('When', '2026-04-06')).rejects.toThrow('does not offer');
  expect(values).toEqual(['2026-04-03', '2026-04-05']);
});

test('cancelling keeps the value, and an optional one can be cleared', async () => {
  const values = show(TimeField, {value: '08:00', optional: true});
  await press('When');
  await (Platform.OS === 'ios'
    ? press('Close')
    : act(async () => dialog.answer(null)));
  expect(values).toEqual([]);
  await press('Clear When');
  expect(values).toEqual(['']);
});
