import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import {useState} from 'react';
import {strings} from 'strings';
import {Confirm} from './dialogs';

/** Asks before Back drops a form's unsaved input. A form that saved leaves with `popTo`, which passes. */
export function LeaveGuard({unsaved}: {unsaved: boolean}) {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction>();
  usePreventRemove(unsaved, ({data: {action}}) =>
    action.type === 'POP_TO' ? navigation.dispatch(action) : setLeaving(action),
  );
  const words = strings.common.unsaved;
  return (
    leaving && (
      <Confirm
        danger
        title={words.title}
        body={words.body}
        confirm={words.discard}
        cancel={words.keep}
        onConfirm={() => navigation.dispatch(leaving)}
        onClose={() => setLeaving(undefined)}
      />
    )
  );
}
