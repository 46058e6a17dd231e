import {Card, Row, SectionTitle, Sheet, TONE_ICON} from 'components';
import {devices} from 'devices/state';
import {useAppSelector} from 'hooks';
import {useState} from 'react';
import {View} from 'react-native';
import type {RootState} from 'runtime/context';
import {strings} from 'strings';
import {FooterNote, KeptNetwork} from './keptNetwork';
import type {ViewProps} from './props';

const words = strings.setup.finished;

const TONES = {
  reporting: 'good',
  silent: 'warning',
  unseen: 'warning',
  checking: 'muted',
} as const;

function standingOf(state: RootState, serial: string): keyof typeof TONES {
  const online = state.presence[serial];
  if (!devices.one(state, serial)?.ip) {
    return 'unseen';
  }
  return online === undefined ? 'checking' : online ? 'reporting' : 'silent';
}

function FinishedRow({serial}: {serial: string}) {
  const name = useAppSelector(state => devices.one(state, serial)?.name);
  const standing = useAppSelector(state => standingOf(state, serial));
  return (
    <Row
      icon={TONE_ICON[TONES[standing]]}
      tone={TONES[standing]}
      title={name ?? serial}
      detail={`${words[standing]} · ${serial}`}
    />
  );
}

const rowsOf = (serials: string[]) =>
  serials.map(serial => <FinishedRow key={serial} serial={serial} />).reverse();

/** The devices that are done, the latest first, and whether each still reports. */
export const FinishedList = ({serials}: {serials: string[]}) => (
  <>
    <SectionTitle>{words.title(serials.length)}</SectionTitle>
    <Card flush>{rowsOf(serials)}</Card>
  </>
);

/** What carries over to the next device, small enough to sit below the camera. */
export function BoxBar(props: ViewProps) {
  const {finished} = props.state;
  const [isListed, setIsListed] = useState(false);
  const reporting = useAppSelector(
    state =>
      finished.filter(one => standingOf(state, one) === 'reporting').length,
  );
  const tone = reporting === finished.length ? 'good' : 'warning';
  const onPress = () => setIsListed(true);
  return (
    finished.length > 0 && (
      <View>
        <FooterNote
          icon={TONE_ICON[tone]}
          tone={tone}
          text={words.summary(finished.length, reporting)}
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
