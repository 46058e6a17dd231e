import {Banner, Card, Row} from 'components';
import {useApp, useJob, useTask} from 'hooks';
import {askToNotify} from 'monitors';
import type {SettingsPage} from 'platform/contracts';
import {useCallback, useEffect} from 'react';
import {strings} from 'strings';
import {pause} from 'tools/steps';
import {SECOND} from 'tools/time';

const words = strings.watch.test;

const TEST_MS = 10 * SECOND;

/** Plays the alarm, and lists what would keep it quiet. No app can tell how Do Not Disturb is set. */
export function AlarmTest() {
  const app = useApp();
  const {siren, notifier, background, permissions, appState} = app.platform;
  const test = useTask('Testing the alarm', async ({signal}) => {
    const stop = await siren.start();
    await pause(TEST_MS, signal);
    stop();
  });
  const {value: found, rerun} = useJob(
    useCallback(
      async () => ({
        allowed: await notifier.isAllowed(),
        restricted: await background?.isRestricted(),
      }),
      [notifier, background],
    ),
  );
  useEffect(() => appState.onChange(rerun), [appState, rerun]);

  const open = (page: SettingsPage) =>
    permissions.openSettings(page).catch(app.log.failure('Opening settings'));
  const linkTo = (page: SettingsPage) =>
    permissions.canOpenSettings && {opens: true, onPress: () => open(page)};
  const mark = (isFine: boolean) =>
    ({
      icon: isFine ? 'check-circle' : 'alert',
      tone: isFine ? 'good' : 'warning',
    }) as const;

  async function allow() {
    await askToNotify(app);
    if (!(await notifier.isAllowed())) {
      await open('app');
    }
    rerun();
  }

  return (
    <>
      {test.failed && <Banner tone="alarm" text={words.failed} />}
      <Card flush>
        <Row
          icon={test.running ? 'stop-circle-outline' : 'volume-high'}
          tone="info"
          title={test.running ? words.stop : words.start}
          onPress={test.running ? test.cancel : test.start}
        />
        {found && (
          <Row
            {...mark(found.allowed)}
            {...(found.allowed
              ? {title: words.notifications.on}
              : {
                  title: words.notifications.off,
                  detail: words.notifications.detail,
                  opens: true,
                  onPress: allow,
                })}
          />
        )}
        {found?.restricted !== undefined && (
          <Row
            {...mark(!found.restricted)}
            {...(found.restricted
              ? {
                  title: words.battery.on,
                  detail: words.battery.detail,
                  ...linkTo('battery'),
                }
              : {title: words.battery.off})}
          />
        )}
        <Row
          icon="minus-circle-outline"
          {...words.doNotDisturb}
          {...linkTo('doNotDisturb')}
        />
        <Row icon="volume-medium" {...words.sound} {...linkTo('sound')} />
      </Card>
    </>
  );
}
