import {
  describeRange,
  formatTemperature,
  isOut,
  rangeRules,
  type Profile,
} from 'analysis/coldChain';
import {Chips, Confirm, Sheet, Stack, Text} from 'components';
import {useApp, useAppNavigation, useAppSelector} from 'hooks';
import {selectReadings} from 'history/readings';
import {useState} from 'react';
import {strings} from 'strings';
import {CARD} from 'theme';
import {pickProfile} from '../actions';
import {selectProbe, selectProbes, selectProfile} from '../selectors';
import {setups} from '../state';
import {useUnit} from '../useColdChain';
import {nameOf, ProfileList} from './profileList';

const words = strings.coldChain.profile;
const PADDED = {paddingHorizontal: CARD.padding};

export function DeviceProfileSheet({
  serial,
  onClose,
}: {
  serial: string;
  onClose(): void;
}) {
  const app = useApp();
  const navigation = useAppNavigation();
  const unit = useUnit();
  const probes = useAppSelector(state => selectProbes(state, serial));
  const current = useAppSelector(state => selectProfile(state, serial));
  const setup = useAppSelector(state => setups.one(state, serial));
  const judged = useAppSelector(state => selectProbe(state, serial)?.key);
  const [chosen, setChosen] = useState(judged);
  const [doubted, setDoubted] = useState<Profile>();
  const probe =
    (probes.find(({key}) => key === chosen) ?? probes[0])?.key ??
    setup?.probe ??
    '';
  const reading = useAppSelector(
    state =>
      selectReadings(state, serial).find(({key}) => key === probe)?.value,
  );

  const pick = (profile: Profile) => {
    pickProfile(app, serial, probe, profile);
    onClose();
  };
  // A first profile cannot be taken back, so a likely slip of the thumb is queried.
  const isUnlikely = (profile: Profile) =>
    !setup &&
    typeof reading === 'number' &&
    rangeRules(profile).some(rule => isOut(reading, rule));

  if (doubted && typeof reading === 'number') {
    return (
      <Confirm
        title={words.unlikely.title(nameOf(doubted))}
        body={words.unlikely.body(
          formatTemperature(reading, unit),
          describeRange(doubted, unit),
        )}
        confirm={words.unlikely.confirm}
        onConfirm={() => pick(doubted)}
        onClose={() => setDoubted(undefined)}
      />
    );
  }
  const note = probe === judged ? words.later : words.otherProbe;
  return (
    <Sheet flush title={words.ask} onClose={onClose}>
      <Stack gap="xs" style={PADDED}>
        {probes.length > 1 && (
          <>
            <Text aria-hidden variant="label">
              {words.probe}
            </Text>
            <Chips
              label={words.probe}
              choices={probes.map(({key, label}) => ({
                value: key,
                title: label,
              }))}
              value={probe}
              onChange={setChosen}
            />
          </>
        )}
        <Text variant="detail" tone="muted">
          {setup ? note : words.first}
        </Text>
      </Stack>
      <ProfileList
        current={probe === judged ? current : undefined}
        onPick={profile => (isUnlikely(profile) ? setDoubted : pick)(profile)}
        onCustom={() => {
          onClose();
          navigation.navigate('ColdChainLimits', {serial, probe});
        }}
      />
    </Sheet>
  );
}
