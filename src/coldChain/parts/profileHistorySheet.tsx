import {useApp} from 'hooks';
import {SettingHistorySheet} from 'monitors/ui';
import {selectSeriesKey} from 'monitors';
import {strings} from 'strings';
import {nameOfProbe, selectLastInitials} from '../selectors';
import {profiles, type ProfileSetting} from '../state';
import {useProbes, useUnit} from '../useColdChain';
import {describeProfile, nameOfProfile} from '../wording';

const words = strings.coldChain.profileHistory;

export function ProfileHistorySheet(props: {serial: string; onClose(): void}) {
  const app = useApp();
  const unit = useUnit();
  const probes = useProbes(props.serial);

  function describe({reading, profile}: ProfileSetting) {
    const key = selectSeriesKey(app.getState(), props.serial, reading);
    const probe = probes.find(one => one.key === key);
    return {
      name:
        probe && probes.length > 1
          ? strings.report.named(nameOfProbe(probe), nameOfProfile(profile))
          : nameOfProfile(profile),
      detail: profile ? describeProfile(profile, unit) : undefined,
    };
  }
  return (
    <SettingHistorySheet
      {...props}
      table={profiles}
      title={words.title}
      confirm={words.confirm}
      lastInitials={selectLastInitials(app.getState())}
      describe={describe}
    />
  );
}
