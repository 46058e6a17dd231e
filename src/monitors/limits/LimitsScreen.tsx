import {displayOf} from 'analysis/display';
import {
  Banner,
  Button,
  Card,
  FormField,
  LeaveGuard,
  NumberField,
  Page,
  Row,
  Text,
  useSnackbar,
} from 'components';
import deepEqual from 'fast-deep-equal';
import {selectSeries, type SeriesInfo} from 'history';
import {useSeries} from 'history/ui';
import {useApp, useAppSelector, useZodForm} from 'hooks';
import {useEffect, useState} from 'react';
import type {ScreenProps} from 'runtime/routes';
import {selectSettings} from 'storage/preferences';
import {strings} from 'strings';
import {DAY} from 'tools/time';
import {NotificationsBanner} from '../notificationsBanner';
import {SettingHistorySheet} from '../settingHistorySheet';
import {selectSeriesKey} from '../settings';
import {formOf, limitSchema, queryOf} from './limitForm';
import {selectLimit, setLimit} from './limits';
import {limits} from './state';
import {describeLimit} from './wording';

const words = strings.alerts.form;

type Props = ScreenProps<'Limits'>;

function Limits({route, navigation, series}: Props & {series: SeriesInfo}) {
  const {serial, seriesKey} = route.params;
  const {label, unit, last} = series;
  const app = useApp();
  const say = useSnackbar();
  const units = useAppSelector(selectSettings);
  const display = displayOf(unit, units);
  const saved = useAppSelector(
    state => formOf(selectLimit(state, serial, seriesKey), display),
    deepEqual,
  );
  const hasHistory = useAppSelector(state =>
    limits
      .of(state, serial)
      .some(one => selectSeriesKey(state, serial, one.reading) === seriesKey),
  );
  const others = useAppSelector(
    state =>
      app.services.monitors.useCases.flatMap(
        useCase => useCase.limitsOn?.(state, serial, seriesKey) ?? [],
      ),
    deepEqual,
  );
  const recent = useSeries(serial, seriesKey, {
    start: last - DAY,
    end: last + 1,
  });
  const {control, handleSubmit, reset, formState} = useZodForm(
    limitSchema(display),
    saved,
  );
  const [query, setQuery] = useState<string>();
  const [showsHistory, setShowsHistory] = useState(false);
  // A withdrawal brings back the limits from before.
  useEffect(() => reset(saved), [reset, saved]);

  const {isDirty} = formState;
  const save = (isConfirmed: boolean) =>
    handleSubmit(range => {
      if (isDirty) {
        const limit = {...range, reading: seriesKey, unit: unit ?? ''};
        const doubt = queryOf(limit, recent.value, label, display);
        if (doubt && !isConfirmed) {
          return setQuery(doubt);
        }
        setLimit(app, serial, limit);
        say(words.saved);
      }
      navigation.popTo('ReadingChart', {serial, seriesKey});
    })();
  const field = {
    control,
    as: NumberField,
    onChangeText: () => setQuery(undefined),
  };

  return (
    <Page
      footer={
        query ? (
          <Banner tone="warning" title={words.queryTitle} text={query}>
            <Button
              kind="text"
              title={words.saveAnyway}
              onPress={() => save(true)}
            />
          </Banner>
        ) : (
          <Button
            title={strings.common.save}
            disabled={recent.running && !recent.value}
            onPress={() => save(false)}
          />
        )
      }>
      <LeaveGuard unsaved={isDirty} />
      <Card>
        <Text>{words.intro(label)}</Text>
        {(['high', 'low'] as const).map(side => (
          <FormField
            {...field}
            signed
            key={side}
            name={side}
            label={words[side]}
            suffix={display.unit}
          />
        ))}
        <FormField
          {...field}
          name="delayMin"
          label={words.delay}
          suffix={words.minutes}
          hint={words.delayHint}
        />
      </Card>
      {(hasHistory || others.length > 0) && (
        <Card flush>
          {others.map(({screen, ...row}) => (
            <Row
              {...row}
              opens
              key={screen}
              onPress={() => navigation.navigate(screen, {serial})}
            />
          ))}
          {hasHistory && (
            <Row
              opens
              icon="history"
              title={words.history}
              detail={strings.alerts.settings.hint}
              onPress={() => setShowsHistory(true)}
            />
          )}
        </Card>
      )}
      <NotificationsBanner />
      {showsHistory && (
        <SettingHistorySheet
          serial={serial}
          table={limits}
          title={words.history}
          confirm={words.withdraw}
          lastInitials=""
          describe={entry =>
            selectSeriesKey(app.getState(), serial, entry.reading) === seriesKey
              ? {name: describeLimit(entry, displayOf(entry.unit, units))}
              : undefined
          }
          onClose={() => setShowsHistory(false)}
        />
      )}
    </Page>
  );
}

/** Every limit on one reading: its alert limits, and those that other use cases set. */
export function LimitsScreen(props: Props) {
  const {serial, seriesKey} = props.route.params;
  const series = useAppSelector(state =>
    selectSeries(state, serial, seriesKey),
  );
  return !series || (series.kind === 'temperature' && series.unit === null) ? (
    <Page>
      <Banner tone="info" text={words.unknownUnit} />
    </Page>
  ) : (
    <Limits {...props} series={series} />
  );
}
