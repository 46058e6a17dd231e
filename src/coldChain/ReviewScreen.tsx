import {StackActions} from '@react-navigation/native';
import {
  describeReview,
  type Excursion,
  indexReviews,
  isSuspectPeak,
  isForVaccines,
  type Signature,
  reviewsOfStandstill,
} from 'analysis/coldChain';
import type {Standstill} from 'analysis/episodes';
import {
  Banner,
  Button,
  Card,
  Row,
  SectionTitle,
  LeaveGuard,
  Page,
  Text,
  useSnackbar,
} from 'components';
import {isFileSource} from 'history';
import {useApp, useAppSelector, useTask, useZodForm} from 'hooks';
import {useState} from 'react';
import type {ScreenProps} from 'runtime/routes';
import {strings} from 'strings';
import {formatDateTime} from 'tools/format';
import {acceptStandstill, saveReview} from './actions';
import {CallFacts, WhatToDo} from './parts/callFacts';
import {ExcursionFacts, StretchChart} from './parts/excursionFacts';
import {ExcursionRow} from './parts/excursionRow';
import {ListCard} from './parts/listCard';
import {blankReview, REVIEW, ReviewForm} from './parts/reviewForm';
import {nameOfProbe, selectLastInitials, selectProbeName} from './selectors';
import {findUnitsOutWith, type UnitOut} from './together';
import {useProbe, useUnit, useZone} from './useColdChain';
import {describeAlarms, describeExcursion, describeStandstill} from './wording';

const words = strings.coldChain.review;
const {stuck} = strings.coldChain;

/** A note covers what the person was shown, and nothing that comes meanwhile. */
export type ReviewSubject =
  | {excursions: Excursion[]; standstill?: undefined}
  | {standstill: Standstill; excursions?: undefined};

export function ReviewScreen({
  navigation,
  route,
}: ScreenProps<'ColdChainReview'>) {
  const {serial, probe: key, excursions = [], standstill} = route.params;
  const lone = excursions.length === 1 ? excursions[0] : undefined;
  const app = useApp();
  const say = useSnackbar();
  const unit = useUnit();
  const zone = useZone(serial);
  const when = (time: number) => formatDateTime(time, zone);
  const name = useAppSelector(state => selectProbeName(state, serial, key));
  const {probe, record, circumstances} = useProbe(serial, key);
  const [reviews] = useState(circumstances.reviews);
  const index = indexReviews(reviews);
  const earlier = standstill
    ? reviewsOfStandstill(reviews, standstill)
    : lone
      ? index.of(lone)
      : [];
  const {control, handleSubmit, formState} = useZodForm(
    REVIEW,
    blankReview(
      selectLastInitials(app.getState()),
      excursions.flatMap(index.of).slice(-1)[0],
    ),
  );
  const [others] = useState(() =>
    findUnitsOutWith(app, {serial, probe: key, excursions}),
  );
  const [covered, setCovered] = useState<UnitOut[]>([]);
  const uncovered = others.filter(({open}) => open.length > 0);
  const isVaccineAlarm =
    !!probe &&
    isForVaccines(probe.profile) &&
    excursions.some(({alarm}) => alarm);

  const saving = useTask('Saving a review', async (_, signature: Signature) => {
    for (const other of covered) {
      await saveReview(app, other.serial, other.probe, other.open, signature);
    }
    const saved = await (standstill
      ? acceptStandstill(app, serial, key, standstill, signature)
      : saveReview(app, serial, key, excursions, signature));
    const [before] = navigation.getState().routes.slice(-2);
    navigation.dispatch(StackActions.popTo(before.name, before.params));
    return saved && say(words.saved);
  });
  const isReview = excursions.some(
    one => one.alarm && index.stateOf(one) !== 'reviewed',
  );
  const stretch = standstill ?? lone;
  const longest =
    excursions.length > 1 &&
    excursions.reduce((a, b) => (b.durationMs > a.durationMs ? b : a));
  const call = isVaccineAlarm && record && !isFileSource(serial) && (
    <CallFacts {...{serial, probe, record, excursions, others}} />
  );
  return (
    <Page
      footer={
        <Button
          title={
            standstill ? stuck.accept : isReview ? words.save : words.saveNote
          }
          busy={saving.running}
          onPress={() => handleSubmit(signature => saving.start(signature))()}
        />
      }>
      {isVaccineAlarm && isReview && <WhatToDo />}
      {name && (
        <Text variant="title">{strings.coldChain.headline.probe(name)}</Text>
      )}
      {standstill && (
        <Card title={describeStandstill(standstill, unit)}>
          <Text>
            {strings.report.span(when(standstill.start), when(standstill.end))}
          </Text>
          <Text tone="muted">{stuck.hint}</Text>
        </Card>
      )}
      {lone && (
        <ExcursionFacts
          excursion={lone}
          reviews={earlier}
          suspect={!!record && isSuspectPeak(record.series, lone)}
          zone={zone}>
          {call}
        </ExcursionFacts>
      )}
      {longest && (
        <Card title={words.many(excursions.length)}>
          <Text>
            {words.longest(
              describeExcursion(longest, unit),
              when(longest.start),
            )}
          </Text>
          <Text tone="muted">{words.manyHint}</Text>
          {call}
        </Card>
      )}
      {earlier.length > 0 && (
        <Card title={words.notes}>
          {earlier.map((review, place) => (
            <Text key={place} selectable>
              {describeReview(review, when, lone)}
            </Text>
          ))}
        </Card>
      )}
      <ReviewForm control={control} asksForStock={isVaccineAlarm} />
      {uncovered.length > 0 && (
        <>
          <SectionTitle>{strings.report.record.together}</SectionTitle>
          <Card flush>
            {uncovered.map(other => (
              <Row
                key={`${other.serial} ${other.probe}`}
                role="checkbox"
                checked={covered.includes(other)}
                title={strings.coldChain.record.covers(other.name)}
                detail={describeAlarms(other.open, unit)}
                onPress={() =>
                  setCovered(
                    covered.includes(other)
                      ? covered.filter(one => one !== other)
                      : [...covered, other],
                  )
                }
              />
            ))}
          </Card>
        </>
      )}
      {saving.failed && <Banner tone="warning" text={words.failed} />}
      {stretch && record && probe && (
        <StretchChart
          around={stretch}
          label={nameOfProbe(probe)}
          {...{zone, record, circumstances}}
        />
      )}
      {longest && (
        <ListCard
          title={words.toReview}
          items={excursions}
          renderRow={(alarm, id) => (
            <ExcursionRow key={id} excursion={alarm} zone={zone} />
          )}
        />
      )}
      <LeaveGuard unsaved={formState.isDirty} />
    </Page>
  );
}
