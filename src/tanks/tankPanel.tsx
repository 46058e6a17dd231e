import type {Contents} from 'analysis/tanks';
import {
  Badge,
  Banner,
  Button,
  Card,
  Fact,
  Line,
  Row,
  Stack,
  Text,
} from 'components';
import deepEqual from 'fast-deep-equal';
import {useAppNavigation, useAppSelector} from 'hooks';
import {StyleSheet} from 'react-native';
import {strings} from 'strings';
import {CARD, SPACE} from 'theme';
import {formatDate, formatDateTime} from 'tools/format';
import {DAY} from 'tools/time';
import {localZone} from 'tools/zone';
import type {Tone} from 'types';
import {ShapeSketch} from './drawing/shapePictures';
import {TankPicture} from './drawing/tankPicture';
import {
  selectTankAlerts,
  selectTankNow,
  selectTankSettings,
  type TankNow,
} from './selectors';
import type {TankSettings} from './state';
import {amountText, daysLeftText, flowText, unitOf} from './wording';

const words = strings.tanks.panel;
const {missing} = strings.tankFindings;

interface LevelProps {
  tank: TankNow;
  contents: Contents;
  settings: TankSettings;
  tone: Tone;
}

function Level({tank, contents, settings, tone}: LevelProps) {
  const {asOf, daysLeft, perDay, lowAt, unsteady} = tank;
  const {amount, percent, roomLitres} = contents;
  const unit = unitOf(contents);
  const zone = localZone();
  return (
    <>
      {asOf !== null && (
        <Badge
          tone="muted"
          icon="history"
          text={words.asOf(formatDateTime(asOf, zone))}
        />
      )}
      <Stack accessible gap="none">
        <Text variant="value" centered>
          {amountText(amount, unit)}
        </Text>
        {daysLeft?.ok && (
          <Text variant="title" tone={tone} centered>
            {daysLeftText(daysLeft.value)}
          </Text>
        )}
        {daysLeft?.ok === false && !unsteady && (
          <Text variant="detail" tone="muted" centered>
            {words.noDaysLeft(missing[daysLeft.failure])}
          </Text>
        )}
      </Stack>
      {percent !== null && (
        <TankPicture settings={settings} percent={percent} tone={tone} />
      )}
      <Stack gap="s">
        {roomLitres !== null && (
          <Fact name={words.room} value={amountText(roomLitres, 'L')} />
        )}
        {perDay?.ok && daysLeft?.ok && (
          <Fact
            name={words.use}
            value={words.perDay(flowText(perDay.value, unit))}
          />
        )}
        {!!lowAt && lowAt < Date.now() + 365 * DAY && (
          <Fact
            name={words.lowOn}
            value={words.around(formatDate(lowAt, zone))}
          />
        )}
      </Stack>
    </>
  );
}

/** A tank's level, days left and open alerts. */
export function TankPanel({serial}: {serial: string}) {
  const navigation = useAppNavigation();
  const settings = useAppSelector(state => selectTankSettings(state, serial));
  const tank = useAppSelector(state => selectTankNow(state, serial), deepEqual);
  const open = useAppSelector(
    state => selectTankAlerts(state, serial),
    deepEqual,
  );

  const setUp = () => navigation.navigate('TankSetup', {serial});
  const contents = tank?.contents;
  if (contents?.ok === false && contents.failure === 'needsShape') {
    return (
      <Card>
        <Line>
          <ShapeSketch shape="verticalCylinder" height={80} />
          <Stack fill gap="xs">
            <Text role="heading" variant="title">
              {words.inviteTitle}
            </Text>
            <Text variant="detail" tone="muted">
              {words.invite}
            </Text>
          </Stack>
        </Line>
        <Button title={words.setUp} onPress={setUp} />
      </Card>
    );
  }
  const ofLevel = open.find(({kind}) => kind === 'tankLevel');
  const liveTone = ofLevel?.tone ?? (tank?.unsteady ? 'warning' : 'info');
  const {shape} = settings.setup;
  return (
    <>
      {open.map(({tone, title, body}) => (
        <Banner key={title} tone={tone} title={title} text={body} />
      ))}
      {tank?.unsteady && (
        <Banner tone="warning" title={missing.unsteady} text={words.unsteady} />
      )}
      <Card flush>
        <Stack style={styles.body}>
          {tank && contents?.ok ? (
            <Level
              tank={tank}
              contents={contents.value}
              settings={settings}
              tone={tank.asOf === null ? liveTone : 'muted'}
            />
          ) : (
            <Text tone="muted" centered>
              {contents?.ok === false
                ? missing[contents.failure]
                : words.waiting}
            </Text>
          )}
        </Stack>
        <Row
          opens
          icon="chart-bar"
          title={words.open}
          onPress={() => navigation.navigate('Tank', {serial})}
        />
        <Row
          opens
          icon="ruler"
          title={words.edit}
          detail={
            shape === 'none' && contents?.ok
              ? words.addCapacity[unitOf(contents.value)]
              : strings.tankFindings.shapes[shape]
          }
          onPress={setUp}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  body: {padding: CARD.padding, paddingBottom: SPACE.m},
});
