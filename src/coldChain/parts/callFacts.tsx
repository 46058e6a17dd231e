import {
  callFacts,
  describeRange,
  describeReview,
  type Excursion,
  indexReviews,
  type ProbeRecord,
  surroundings,
} from 'analysis/coldChain';
import {Banner, Stack, Text} from 'components';
import {devices} from 'devices';
import {selectNow} from 'monitors';
import {useApp, useAppSelector} from 'hooks';
import {useMemo} from 'react';
import {strings} from 'strings';
import {formatDateTime} from 'tools/format';
import {saveExcursionRecord} from '../reports';
import {nameOfProbe, type ProbeInUse, selectReviews} from '../selectors';
import type {UnitOut} from '../together';
import {useUnit, useZone} from '../useColdChain';
import {describeAlarms} from '../wording';
import {ReportAction} from './reportAction';

const {facts, record: text} = strings.report;
const words = strings.coldChain.record;
const STEPS = text.steps
  .map((step, index) => `${index + 1}. ${step}`)
  .join('\n');

export const WhatToDo = () => (
  <Banner tone="alarm" title={facts.advice} text={STEPS} />
);

interface Props {
  serial: string;
  probe: ProbeInUse;
  record: ProbeRecord;
  excursions: Excursion[];
  others: UnitOut[];
}

/** What a vaccine's maker or the programme will ask, to read out or to share as one page. */
export function CallFacts({serial, probe, record, excursions, others}: Props) {
  const app = useApp();
  const unit = useUnit();
  const zone = useZone(serial);
  const device = useAppSelector(state => devices.one(state, serial));
  const reviews = useAppSelector(state =>
    selectReviews(state, serial, probe.key),
  );
  const found = useMemo(
    () => callFacts(record, excursions, time => formatDateTime(time, zone)),
    [record, excursions, zone],
  );
  const rows = [
    [
      text.unit,
      [device?.name, nameOfProbe(probe), device?.model, facts.serial(serial)]
        .filter(Boolean)
        .join(' · '),
    ],
    [facts.limits, describeRange(probe.profile, unit)],
    ...found,
  ];

  function pageRows() {
    const [newest] = excursions.slice(-1);
    const [note] = indexReviews(reviews).of(newest).slice(-1);
    return [
      [facts.advice, STEPS],
      ...rows,
      [
        text.together,
        others
          .map(({name, alarms}) =>
            strings.report.named(name, describeAlarms(alarms, unit)),
          )
          .join('\n'),
      ],
      [
        text.note,
        note
          ? describeReview(note, time => formatDateTime(time, zone), newest)
          : text.noNote,
      ],
    ];
  }
  const period = surroundings(
    {
      start: excursions[0].start,
      end: excursions.reduce((last, {end}) => Math.max(last, end), -Infinity),
    },
    selectNow(app.getState(), serial),
  );
  return (
    <>
      <Text role="heading" variant="title">
        {words.call}
      </Text>
      {rows.map(([label, value]) => (
        <Stack key={label} accessible gap="xs">
          <Text variant="detail" tone="muted">
            {label}
          </Text>
          <Text selectable>{value}</Text>
        </Stack>
      ))}
      <ReportAction
        kind="tonal"
        title={words.share}
        make={job =>
          saveExcursionRecord(
            app,
            {source: serial, probe: probe.key, period, rows: pageRows()},
            job,
          )
        }
      />
    </>
  );
}
