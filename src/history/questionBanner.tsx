import {Banner, Button} from 'components';
import {useApp, useAppNavigation} from 'hooks';
import {strings} from 'strings';
import {choose, correctColumn} from './choices';
import type {PlannedColumn} from './plan';
import type {Question} from './selectors';
import {useSeries} from './useSeries';

const words = strings.history;

export const DATE_ORDERS = ['dmy', 'mdy', 'ymd'] as const;

export const dateOrderText = (order: (typeof DATE_ORDERS)[number]) =>
  `${words.dateOrders[order]} (${words.dateExamples[order]})`;

function DateOrderQuestion({
  serial,
  fileName,
  orders = [...DATE_ORDERS],
}: {serial: string} & Extract<Question, {about: 'dateOrder'}>) {
  const app = useApp();
  const {title, text} = words.dateQuestion;
  return (
    <Banner
      tone="info"
      icon="help-circle-outline"
      title={title}
      text={text(fileName)}>
      {orders.map(dateOrder => (
        <Button
          key={dateOrder}
          kind="text"
          title={dateOrderText(dateOrder)}
          onPress={() => choose(app, serial, {dateOrder})}
        />
      ))}
    </Banner>
  );
}

function UnitQuestion({
  serial,
  column,
}: {
  serial: string;
  column: PlannedColumn;
}) {
  const app = useApp();
  const {title, text, sample} = words.unitQuestion;
  const {id, name, kind, joins, seriesKey, last} = column;
  const value = useSeries(serial, seriesKey, {start: last + 1, end: last + 1})
    .value?.values[0];
  return (
    <Banner
      tone="info"
      icon="help-circle-outline"
      title={title}
      text={
        value === undefined ? text(name) : `${text(name)} ${sample(value)}`
      }>
      {['°C', '°F'].map(unit => (
        <Button
          key={unit}
          kind="text"
          title={unit}
          onPress={() =>
            correctColumn(app, serial, {column: id, kind, unit, joins})
          }
        />
      ))}
    </Banner>
  );
}

function ZoneQuestion({serial}: {serial: string}) {
  const navigation = useAppNavigation();
  const {title, text, choose: action} = words.zoneQuestion;
  return (
    <Banner tone="info" icon="help-circle-outline" title={title} text={text}>
      <Button
        kind="text"
        title={action}
        onPress={() => navigation.navigate('HistorySettings', {serial})}
      />
    </Banner>
  );
}

/** Asks what only the person knows, with the answers as buttons. */
export const QuestionBanner = ({
  serial,
  question,
}: {
  serial: string;
  question: Question;
}) =>
  question.about === 'dateOrder' ? (
    <DateOrderQuestion serial={serial} {...question} />
  ) : question.about === 'zone' ? (
    <ZoneQuestion serial={serial} />
  ) : (
    <UnitQuestion serial={serial} column={question.column} />
  );
