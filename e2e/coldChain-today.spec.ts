import {expect, expectAccessible, takeShots, test} from './rig';
import {pickProfile} from './steps/coldChain';
import {addThroughDiscover, backToDevices, button} from './steps/devices';

test('the round for three units takes three taps', async ({page, site}) => {
  test.slow();
  async function look(name) {
    await expectAccessible(page);
    await takeShots(page, name);
  }
  await page.goto('/');
  for (const [name, excursion] of [
    ['Front fridge', false],
    ['Back fridge', false],
    ['Ward fridge', true],
  ] as const) {
    await addThroughDiscover(
      page,
      await site.add({kind: 'fridge', name, excursion, logDays: 3}),
    );
    await pickProfile(page);
    await backToDevices(page);
  }
  const card = page.getByRole('button', {name: /^Today's check/});
  await expect(card).toContainText('0 of 3');
  await look('today-card');

  await card.click();
  await expect(button(page, 'Sign all')).toBeEnabled();
  await expect(button(page, 'Open Ward fridge')).toBeVisible();
  await look('today');
  await page.getByRole('radio', {name: 'AB'}).click();
  await look('today-initials');
  await button(page, 'Sign all').click();
  await expect(card).toContainText('3 of 3');

  await card.click();
  await page.getByRole('button', {name: /^Daily reminder/}).click();
  await page.getByLabel('Time', {exact: true}).fill('08:00');
  await look('reminder');
  await button(page, 'Save').click();
  await expect(page.getByText('Every day at 08:00')).toBeVisible();
});
