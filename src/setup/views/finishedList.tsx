import {Card, Row, SectionTitle, Sheet, TONE_ICON} from 'components';
import {devices} from 'devices';
import {useAppSelector} from 'hooks';
import {useState} from 'react';
import {View} from 'react-native';
import {shallowEqual} from 'react-redux';
import {strings} from 'strings';
import type {FinishedDevice} from '../flow/types';
import {selectDeviceSummary, selectRunSummary} from '../summary';
import {FooterNote, KeptNetwork} from './keptNetwork';
import type {ViewProps} from './props';

const words = strings.setup.finished;

function FinishedRow({device}: {device: FinishedDevice}) {
  const {serial} = device;
  const name = useAppSelector(state => devices.one(state, serial)?.name);
  const {reporting, weakRssi, isConfirmed, tone} = useAppSelector(
    state => selectDeviceSummary(state, device),
    shallowEqual,
  );
  const facts = [
    words[reporting],
    weakRssi !== null && words.weak(weakRssi),
    !isConfirmed && strings.setup.result.unconfirmed,
    serial,
  ];
  return (
    <Row
      icon={TONE_ICON[tone]}
      tone={tone}
      title={name ?? serial}
      detail={facts.filter(Boolean).join(' · ')}
    />
  );
}

const rowsOf = (finished: FinishedDevice[]) =>
  finished.map(one => <FinishedRow key={one.serial} device={one} />).reverse();

const useSummary = (finished: FinishedDevice[]) =>
  useAppSelector(state => selectRunSummary(state, finished), shallowEqual);

/** The devices that are done, the latest first, and how each is doing. */
export const FinishedList = ({finished}: {finished: FinishedDevice[]}) => (
  <>
    <SectionTitle>{words.summary(useSummary(finished))}</SectionTitle>
    <Card flush>{rowsOf(finished)}</Card>
  </>
);

/** The run so far and the kept network, small enough to sit below the camera. */
export function BoxBar(props: ViewProps) {
  const {finished} = props.state;
  const [isListed, setIsListed] = useState(false);
  const summary = useSummary(finished);
  const onPress = () => setIsListed(true);
  return (
    finished.length > 0 && (
      <View>
        <FooterNote
          icon={TONE_ICON[summary.tone]}
          tone={summary.tone}
          text={words.summary(summary)}
          action={{title: words.show, label: words.showLabel, onPress}}
        />
        <KeptNetwork {...props} device="next" />
        {isListed && (
          <Sheet
            flush
            title={words.title(finished.length)}
            onClose={() => setIsListed(false)}>
            {rowsOf(finished)}
          </Sheet>
        )}
      </View>
    )
  );
}
