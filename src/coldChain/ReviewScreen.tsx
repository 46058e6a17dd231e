import {coversAlarm, matcher, noteSchema} from 'analysis/coldChain';
import {
  Button,
  Card,
  Field,
  LeaveGuard,
  Page,
  Text,
  useSnackbar,
} from 'components';
import {useApp, useAppSelector} from 'hooks';
import type {ScreenProps} from 'runtime/routes';
import {useState} from 'react';
import {strings} from 'strings';
import {formatDateTime} from 'tools/format';
import {saveNote} from './actions';
import {ExcursionChart, ExcursionFacts} from './parts/excursionFacts';
import {ExcursionRow, noteText} from './parts/excursionRow';
import {useInitialsField} from './parts/initialsField';
import {ListCard} from './parts/listCard';
import {selectProbe} from './selectors';
import {useReviews} from './useBacklog';
import {useLedger, useUnit, useZone} from './useColdChain';
import {describeExcursion} from './wording';

const words = strings.coldChain.review;

export function ReviewScreen({
  navigation,
  route,
}: ScreenProps<'ColdChainReview'>) {
  const {serial, excursions, withdrawn} = route.params;
  const [first] = excursions;
  const isLone = excursions.length === 1;
  const app = useApp();
  const say = useSnackbar();
  const unit = useUnit();
  const zone = useZone(serial);
  const {ledger, now} = useLedger(serial);
  const label = useAppSelector(state => selectProbe(state, serial)?.label);
  const reviews = useReviews(serial, first.probe);
  const [earlier] = useState(() => (isLone ? matcher(reviews)(first) : []));
  const initials = useInitialsField();
  const [text, setText] = useState('');
  const [stage, setStage] = useState<'typing' | 'tried' | 'saving'>('typing');
  const {data: note} = noteSchema.safeParse(text);

  const save = async () => {
    const signed = initials.read();
    if (!note || !signed) {
      return setStage('tried');
    }
    setStage('saving');
    const saved = saveNote(app, serial, excursions, {note, initials: signed});
    navigation.popTo('ColdChain', {serial});
    if (await saved) {
      say(words.saved);
    }
  };
  const longest = excursions.reduce((a, b) =>
    b.durationMs > a.durationMs ? b : a,
  );
  const isReview = first.alarm && !coversAlarm(earlier);
  return (
    <Page
      footer={
        <Button
          title={isReview ? words.save : words.saveNote}
          busy={stage === 'saving'}
          onPress={save}
        />
      }>
      {isLone ? (
        <ExcursionFacts
          excursion={first}
          reviews={earlier}
          withdrawn={withdrawn}
          zone={zone}
        />
      ) : (
        <Card title={words.many(excursions.length)}>
          <Text>
            {words.longest(
              describeExcursion(longest, unit),
              formatDateTime(longest.start, zone),
            )}
          </Text>
          <Text tone="muted">{words.manyHint}</Text>
        </Card>
      )}
      {earlier.length > 0 && (
        <Card title={words.notes}>
          {earlier.map((review, index) => (
            <Text key={index} selectable>
              {noteText(review, zone)}
            </Text>
          ))}
        </Card>
      )}
      <Card>
        <Field
          multiline
          label={words.note}
          maxLength={noteSchema.maxLength ?? undefined}
          value={text}
          error={stage === 'tried' && !note ? words.noNote : undefined}
          onChangeText={setText}
        />
        {initials.field}
      </Card>
      {isLone && !withdrawn && ledger && label !== undefined && (
        <ExcursionChart excursion={first} {...{zone, ledger, now, label}} />
      )}
      {!isLone && (
        <ListCard
          title={words.toReview}
          items={excursions}
          renderRow={(alarm, key) => (
            <ExcursionRow key={key} excursion={alarm} zone={zone} />
          )}
        />
      )}
      <LeaveGuard unsaved={note !== undefined} />
    </Page>
  );
}
