import {
  Banner,
  Button,
  Card,
  LeaveGuard,
  NumberField,
  Page,
  Text,
  useSnackbar,
} from 'components';
import {useApp, useAppSelector} from 'hooks';
import type {ScreenProps} from 'runtime/routes';
import {useState} from 'react';
import {shallowEqual} from 'react-redux';
import {strings} from 'strings';
import {selectSeries} from 'history/selectors';
import {useDisplay} from 'hooks/useDisplay';
import {formOf, readForm, type LimitForm} from './limitForm';
import {selectLimit, setLimit} from './limits';
import deepEqual from 'fast-deep-equal';
import {NotificationsBanner} from '../notificationsBanner';

const words = strings.alerts.form;

export function LimitsScreen({route, navigation}: ScreenProps<'Limits'>) {
  const {serial, seriesKey} = route.params;
  const app = useApp();
  const say = useSnackbar();
  const series = useAppSelector(state =>
    selectSeries(state, serial, seriesKey),
  );
  const display = useDisplay(series?.unit ?? null);
  const saved = formOf(
    useAppSelector(state => selectLimit(state, serial, seriesKey), deepEqual),
    display,
  );
  const [form, setForm] = useState(saved);
  const [errors, setErrors] = useState<Partial<LimitForm>>({});

  if (!series || (series.kind === 'temperature' && series.unit === null)) {
    return (
      <Page>
        <Banner tone="info" text={words.unknownUnit} />
      </Page>
    );
  }
  const unsaved = !shallowEqual(form, saved);
  const save = () => {
    const read = readForm(form, display);
    if (!read.ok) {
      return setErrors(read.failure);
    }
    if (unsaved) {
      setLimit(app, serial, {
        reading: seriesKey,
        unit: series.unit ?? '',
        ...read.value,
      });
      say(words.saved);
    }
    navigation.popTo('ReadingChart', {serial, seriesKey});
  };
  const field = (name: keyof LimitForm) => ({
    value: form[name],
    error: errors[name],
    onChangeText(text: string) {
      setForm({...form, [name]: text});
      setErrors({...errors, [name]: undefined});
    },
  });

  return (
    <Page footer={<Button title={strings.common.save} onPress={save} />}>
      <LeaveGuard unsaved={unsaved} />
      <Card>
        <Text>{words.intro(series.label)}</Text>
        <NumberField
          signed
          label={words.high}
          suffix={display.unit}
          {...field('high')}
        />
        <NumberField
          signed
          label={words.low}
          suffix={display.unit}
          {...field('low')}
        />
        <NumberField
          label={words.delay}
          suffix={words.minutes}
          hint={words.delayHint}
          {...field('delayMin')}
        />
      </Card>
      <NotificationsBanner />
    </Page>
  );
}
