import {selectReadings} from 'history/readings';
import {HOUR} from 'tools/time';
import {selectVerdict} from './readingState';
import {SERIAL, startFridge} from './testing/rig';

function cardOf({app}) {
  const state = app.getState();
  const {tone, word} = selectVerdict(
    state,
    SERIAL,
    selectReadings(state, SERIAL)[0],
    Date.now(),
  );
  return [tone, word];
}

test.each([
  [5, 'vaccine-fridge', 'good', 'In range'],
  [8, 'vaccine-fridge', 'good', 'In range'],
  [8, 'who-fridge', 'alarm', 'Above limit'],
  [8.1, 'vaccine-fridge', 'alarm', 'Above limit'],
  [2.5, 'vaccine-fridge', 'alarm', 'Below limit'],
])(
  'a card at %d °C under %s and a low limit of 3 is %s: %s',
  async (value, profile, ...card) => {
    const fridge = await startFridge();
    expect(cardOf(fridge)).toEqual(['info', 'Live']);
    fridge.setProfile(profile);
    fridge.setLimit({low: 3, high: null});
    fridge.hold(value, 1);
    await fridge.until(1.2);
    expect(cardOf(fridge)).toEqual(card);
  },
);

test.each([
  [{frozenAt: 0}, 'warning'],
  [{powerOff: true}, 'muted'],
])('an old reading is only ever called old: %j', async (fault, tone) => {
  const fridge = await startFridge();
  fridge.setProfile();
  fridge.device.set('frozenAt' in fault ? {frozenAt: Date.now()} : fault);
  await fridge.pass(HOUR);
  expect(cardOf(fridge)).toEqual([tone, '1 h old']);
});
