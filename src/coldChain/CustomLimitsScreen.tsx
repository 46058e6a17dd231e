import {useApp, useAppSelector} from 'hooks';
import type {ScreenProps} from 'runtime/routes';
import {strings} from 'strings';
import {pickProfile} from './actions';
import {RulesEditor} from './parts/rulesEditor';
import {setups} from './state';

const words = strings.coldChain.profile;

export function CustomLimitsScreen({
  navigation,
  route,
}: ScreenProps<'ColdChainLimits'>) {
  const {serial, probe} = route.params;
  const app = useApp();
  const setup = useAppSelector(state => setups.one(state, serial));
  return (
    <RulesEditor
      profile={setup?.changes.slice(-1)[0].profile}
      hint={setup ? words.later : words.first}
      onSave={profile => {
        pickProfile(app, serial, probe, profile);
        navigation.popTo('ColdChain', {serial});
      }}
    />
  );
}
