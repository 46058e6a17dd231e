import {Banner, Button, Card, Row, Text, Waiting} from 'components';
import {useApp, useAppSelector, useJob} from 'hooks';
import {useCallback, useEffect, useState} from 'react';
import {strings} from 'strings';
import {formatBytes, formatDate} from 'tools/format';
import type {Zone} from 'types';
import {selectDeviceZone} from './selectors';
import {listOwnSources, type SourceInfo} from './sources';
import {historyChanged, syncEnded} from './state';

const words = strings.history.settings;
const PAGE = 20;

function SourceRow({source, zone}: {source: SourceInfo; zone: Zone}) {
  const {name, span, length, skipped, problem, joined, recovered} = source;
  const dates =
    span &&
    words.span(formatDate(span.first, zone), formatDate(span.last, zone));
  const warning = problem?.message ?? (skipped > 0 && words.skipped(skipped));
  return (
    <Row
      icon={problem ? 'file-alert-outline' : 'file-table-outline'}
      title={name}
      detail={[
        dates,
        formatBytes(length),
        joined && words.joined,
        recovered && words.recovered,
      ]
        .filter(Boolean)
        .join(' · ')}>
      {warning && (
        <Text variant="detail" tone="warning">
          {warning}
        </Text>
      )}
    </Row>
  );
}

/** The files that a device's history is made of, newest first. */
export function SourceRows({serial}: {serial: string}) {
  const app = useApp();
  const zone = useAppSelector(state => selectDeviceZone(state, serial));
  const [shown, setShown] = useState(PAGE);
  const {value, failed, rerun} = useJob(
    useCallback(() => listOwnSources(app, serial), [app, serial]),
  );
  useEffect(() => {
    const stops = [
      app.listen({
        actionCreator: historyChanged,
        effect: ({payload}) => {
          payload.serial === serial && rerun();
        },
      }),
      app.listen({
        actionCreator: syncEnded,
        effect: ({payload}) => {
          payload.serial === serial && rerun();
        },
      }),
    ];
    return () => stops.forEach(stop => stop());
  }, [app, serial, rerun]);

  if (failed) {
    return (
      <Banner tone="alarm" text={words.sourcesFailed}>
        <Button kind="text" title={strings.common.retry} onPress={rerun} />
      </Banner>
    );
  }
  if (!value) {
    return <Waiting text={words.readingSources} />;
  }
  if (value.length === 0) {
    return (
      <Card>
        <Text tone="muted">{words.noSources}</Text>
      </Card>
    );
  }
  return (
    <Card flush>
      {value
        .slice(-shown)
        .reverse()
        .map(source => (
          <SourceRow key={source.sha256} source={source} zone={zone} />
        ))}
      {value.length > shown && (
        <Button
          kind="text"
          title={words.showOlder}
          onPress={() => setShown(shown + PAGE)}
        />
      )}
    </Card>
  );
}
