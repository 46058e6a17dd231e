import {Card, Page, Row, SectionTitle, Text} from 'components';
import {useAppSelector} from 'hooks';
import type {ScreenProps} from 'runtime/routes';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {strings} from 'strings';
import {SPACE} from 'theme';
import {ClockRows} from './clockRows';
import {ColumnSheet} from './columnSheet';
import {SyncCard} from './historyPanel';
import type {PlannedColumn} from './plan';
import {selectPlan} from './selectors';
import {SourceRows} from './sourceRows';
import {SyncNotice} from './syncNotice';

const words = strings.history.settings;

export function HistorySettingsScreen({route}: ScreenProps<'HistorySettings'>) {
  const {serial} = route.params;
  const {columns, readings} = useAppSelector(state =>
    selectPlan(state, serial),
  );
  const [editing, setEditing] = useState<PlannedColumn>();
  const describe = ({kind, unit, seriesKey}: PlannedColumn) => {
    const reading = readings.find(({key}) => key === seriesKey);
    const place = reading ? words.joins(reading.label) : words.ownSeries;
    return `${words.kinds[kind]}, ${unit ?? words.noUnit}\n${place}`;
  };
  return (
    <Page>
      <SyncCard serial={serial} />
      <SyncNotice serial={serial} />
      <SectionTitle>{words.times}</SectionTitle>
      <ClockRows serial={serial} />
      <Text variant="detail" tone="muted" style={styles.hint}>
        {words.timesHint}
      </Text>
      {columns.length > 0 && (
        <>
          <SectionTitle>{words.columns}</SectionTitle>
          <Card flush>
            {columns.map(column => (
              <Row
                key={column.id}
                opens
                icon="table-column"
                title={column.name}
                detail={describe(column)}
                onPress={() => setEditing(column)}
              />
            ))}
          </Card>
        </>
      )}
      <SectionTitle>{words.sources}</SectionTitle>
      <SourceRows serial={serial} />
      {editing && (
        <ColumnSheet
          serial={serial}
          column={editing}
          onClose={() => setEditing(undefined)}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({hint: {paddingHorizontal: SPACE.s}});
