import {useApp, useAppSelector} from 'hooks';
import type {ScreenProps} from 'runtime/routes';
import {strings} from 'strings';
import {setProfile} from './actions';
import {RulesEditor} from './parts/rulesEditor';
import {selectProbes} from './selectors';

const words = strings.coldChain.profile;

export function CustomLimitsScreen({
  navigation,
  route,
}: ScreenProps<'ColdChainLimits'>) {
  const {serial, probe} = route.params;
  const app = useApp();
  const last = useAppSelector(
    state =>
      selectProbes(state, serial)
        .find(({key}) => key === probe)
        ?.changes.slice(-1)[0]?.profile,
  );
  return (
    <RulesEditor
      profile={last}
      hint={last ? words.later : words.first}
      onSave={profile => {
        setProfile(app, serial, probe, profile);
        navigation.popTo('ColdChain', {serial});
      }}
    />
  );
}
