import {Banner, Button} from 'components';
import {useApp} from 'hooks';
import {strings} from 'strings';
import {choose, correctColumn} from './choices';
import type {Question} from './selectors';

const words = strings.history;

export const DATE_ORDERS = ['dmy', 'mdy'] as const;

export const dateOrderText = (order: (typeof DATE_ORDERS)[number]) =>
  `${words.dateOrders[order]} (${words.dateExamples[order]})`;

/** Asks what only the person knows, with the answers as buttons. */
export function QuestionBanner({
  serial,
  question,
}: {
  serial: string;
  question: Question;
}) {
  const app = useApp();
  if (question.about === 'dateOrder') {
    const {title, text} = words.dateQuestion;
    return (
      <Banner
        tone="info"
        icon="help-circle-outline"
        title={title}
        text={text(question.fileName)}>
        {DATE_ORDERS.map(dateOrder => (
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
  const {title, text} = words.unitQuestion;
  const {id, name, kind, joins} = question.column;
  return (
    <Banner
      tone="info"
      icon="help-circle-outline"
      title={title}
      text={text(name)}>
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
