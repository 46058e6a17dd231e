import {isSuspectPeak, indexReviews, noteSchema} from 'analysis/coldChain';
import {
  Button,
  Card,
  Field,
  LeaveGuard,
  Page,
  Text,
  useSnackbar,
} from 'components';
import {useApp} from 'hooks';
import type {ScreenProps} from 'runtime/routes';
import {useState} from 'react';
import {strings} from 'strings';
import {formatDateTime} from 'tools/format';
import {saveReview} from './actions';
import {ExcursionChart, ExcursionFacts} from './parts/excursionFacts';
import {ExcursionRow, noteText} from './parts/excursionRow';
import {useInitialsField} from './parts/initialsField';
import {ListCard} from './parts/listCard';
import {useProbe, useUnit, useZone} from './useColdChain';
import {describeExcursion} from './wording';

const words = strings.coldChain.review;

export function ReviewScreen({
  navigation,
  route,
}: ScreenProps<'ColdChainReview'>) {
  const {serial, probe: key, excursions} = route.params;
  const [first] = excursions;
  const isLone = excursions.length === 1;
  const app = useApp();
  const say = useSnackbar();
  const unit = useUnit();
  const zone = useZone(serial);
  const {probe, record, circumstances} = useProbe(serial, key);
  const label = probe?.series?.label;
  const [index] = useState(() => indexReviews(circumstances.reviews));
  const earlier = isLone ? index.of(first) : [];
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
    const saved = saveReview(app, serial, key, excursions, {
      note,
      initials: signed,
    });
    navigation.popTo('ColdChain', {serial});
    if (await saved) {
      say(words.saved);
    }
  };
  const longest = excursions.reduce((a, b) =>
    b.durationMs > a.durationMs ? b : a,
  );
  const isReview = first.alarm && index.stateOf(first) !== 'reviewed';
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
          suspect={!!record && isSuspectPeak(record.series, first)}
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
          {earlier.map((review, place) => (
            <Text key={place} selectable>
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
      {isLone && record && label !== undefined && (
        <ExcursionChart
          excursion={first}
          {...{zone, record, circumstances, label}}
        />
      )}
      {!isLone && (
        <ListCard
          title={words.toReview}
          items={excursions}
          renderRow={(alarm, id) => (
            <ExcursionRow key={id} excursion={alarm} zone={zone} />
          )}
        />
      )}
      <LeaveGuard unsaved={note !== undefined} />
    </Page>
  );
}
