import {GALLONS} from 'analysis/units';
import {Banner, Button, Card, Line, Row, Stack, Text} from 'components';
import deepEqual from 'fast-deep-equal';
import {selectCalibrations} from 'history';
import {useApp, useAppNavigation, useAppSelector} from 'hooks';
import {StyleSheet} from 'react-native';
import {strings} from 'strings';
import {CARD, SPACE} from 'theme';
import {ShapeSketch} from '../drawing/shapePictures';
import {amountAtLevel} from '../levels';
import {saveTankSettings} from '../save';
import {
  selectDrawnReading,
  selectTankAlerts,
  selectTankNow,
  selectTankSettings,
} from '../selectors';
import {shapeName, unitOf} from '../wording';
import {Level} from './level';

const words = strings.tanks.panel;
const {missing} = strings.tankFindings;

const Invitation = ({onPress}: {onPress(): void}) => (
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
    <Button title={words.setUp} onPress={onPress} />
  </Card>
);

/** A tank's level, days left and open alerts. */
export function TankPanel({serial}: {serial: string}) {
  const app = useApp();
  const navigation = useAppNavigation();
  const settings = useAppSelector(state => selectTankSettings(state, serial));
  const tank = useAppSelector(state => selectTankNow(state, serial), deepEqual);
  const open = useAppSelector(
    state => selectTankAlerts(state, serial),
    deepEqual,
  );
  const seriesKey = useAppSelector(state => selectDrawnReading(state, serial));
  const isCalibrated = useAppSelector(
    state =>
      seriesKey !== undefined &&
      !!selectCalibrations(state, serial, seriesKey).slice(-1)[0]?.offset,
  );

  const setUp = () => navigation.navigate('TankSetup', {serial});
  const failure = tank?.contents.ok === false && tank.contents.failure;
  if (failure === 'needsShape') {
    return <Invitation onPress={setUp} />;
  }
  if (failure === 'whichGallon') {
    return (
      <Banner tone="info" title={words.whichGallon} text={words.gallonsDiffer}>
        {GALLONS.map(gallon => (
          <Button
            key={gallon}
            kind="text"
            title={strings.settings.volume[gallon]}
            onPress={() => saveTankSettings(app, serial, {...settings, gallon})}
          />
        ))}
      </Banner>
    );
  }
  const contents = tank?.contents.ok ? tank.contents.value : undefined;
  const ofLevel = open.find(({kind}) => kind === 'tankLevel');
  const liveTone = ofLevel?.tone ?? (tank?.unsteady ? 'warning' : 'info');
  const {shape} = settings.setup;
  return (
    <>
      {open.map(({tone, title, body}, place) => (
        <Banner key={place} tone={tone} title={title} text={body} />
      ))}
      {tank?.unsteady && (
        <Banner tone="warning" title={missing.unsteady} text={words.unsteady} />
      )}
      {contents?.percent === null &&
        amountAtLevel(settings, 'low', 'L') === null && (
          <Banner
            tone="info"
            title={words.noLowLevel}
            text={words.needsLowLevel}>
            <Button kind="text" title={words.setLowLevel} onPress={setUp} />
          </Banner>
        )}
      <Card flush>
        <Stack style={styles.body}>
          {tank && contents ? (
            <Level
              tank={tank}
              contents={contents}
              settings={settings}
              isCalibrated={isCalibrated}
              tone={tank.asOf === null ? liveTone : 'muted'}
            />
          ) : (
            <Text tone="muted" centered>
              {failure && failure !== 'noReadings'
                ? missing[failure]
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
        {seriesKey !== undefined && (
          <Row
            opens
            icon="waves"
            title={words.reading}
            detail={words.readingDetail}
            onPress={() =>
              navigation.navigate('ReadingChart', {serial, seriesKey})
            }
          />
        )}
        <Row
          opens
          icon="ruler"
          title={words.edit}
          detail={
            shape === 'none' && contents
              ? words.addCapacity[unitOf(contents)]
              : shapeName(shape)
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
