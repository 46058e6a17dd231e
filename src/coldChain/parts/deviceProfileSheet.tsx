import {displayOf} from 'analysis/display';
import {describeRange, rangeRules, type Profile} from 'analysis/coldChain';
import {Chips, Confirm, Sheet, Stack, Text} from 'components';
import {useApp, useAppNavigation, useAppSelector} from 'hooks';
import {selectReadings} from 'history/readings';
import {useState} from 'react';
import {strings} from 'strings';
import {CARD} from 'theme';
import {setProfile} from '../actions';
import {selectProbes} from '../selectors';
import deepEqual from 'fast-deep-equal';
import {isOut} from 'analysis/episodes';
import {useUnit} from '../useColdChain';
import {nameOf, ProfileList} from './profileList';

const words = strings.coldChain.profile;
const PADDED = {paddingHorizontal: CARD.padding};

export function DeviceProfileSheet({
  serial,
  probe: opensOn,
  onClose,
}: {
  probe?: string;
  serial: string;
  onClose(): void;
}) {
  const app = useApp();
  const navigation = useAppNavigation();
  const unit = useUnit();
  const probes = useAppSelector(
    state => selectProbes(state, serial),
    deepEqual,
  );
  const [chosen, setChosen] = useState(opensOn);
  const [doubted, setDoubted] = useState<Profile>();
  const {
    key: probe,
    profile: current,
    changes,
  } = probes.find(({key}) => key === chosen) ?? probes[0];
  const isFirst = changes.length === 0;
  const reading = useAppSelector(
    state =>
      selectReadings(state, serial).find(({key}) => key === probe)?.value,
  );

  const pick = (profile: Profile) => {
    setProfile(app, serial, probe, profile);
    onClose();
  };
  // A first profile cannot be taken back, so a likely slip of the thumb is queried.
  const isUnlikely = (profile: Profile) =>
    isFirst &&
    typeof reading === 'number' &&
    rangeRules(profile).some(rule => isOut(reading, rule));

  if (doubted && typeof reading === 'number') {
    return (
      <Confirm
        title={words.unlikely.title(nameOf(doubted))}
        body={words.unlikely.body(
          displayOf('°C', unit).text(reading),
          describeRange(doubted, unit),
        )}
        confirm={words.unlikely.confirm}
        onConfirm={() => pick(doubted)}
        onClose={() => setDoubted(undefined)}
      />
    );
  }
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
              choices={probes.map(({key, series}) => ({
                value: key,
                title: series?.label ?? key,
              }))}
              value={probe}
              onChange={setChosen}
            />
          </>
        )}
        <Text variant="detail" tone="muted">
          {isFirst ? words.first : words.later}
        </Text>
      </Stack>
      <ProfileList
        current={current ?? undefined}
        onPick={profile => (isUnlikely(profile) ? setDoubted : pick)(profile)}
        onCustom={() => {
          onClose();
          navigation.navigate('ColdChainLimits', {serial, probe});
        }}
      />
    </Sheet>
  );
}
