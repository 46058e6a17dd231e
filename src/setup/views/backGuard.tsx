import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import {Confirm} from 'components';
import {useState} from 'react';
import {strings} from 'strings';

const {unsaved} = strings.common;
const {wait} = strings.setup;

const QUESTIONS = {
  typed: {
    title: unsaved.title,
    body: unsaved.body,
    confirm: unsaved.discard,
    cancel: unsaved.keep,
  },
  waiting: {
    title: wait.stopTitle,
    body: wait.stopBody,
    confirm: wait.stop,
    cancel: wait.keepWaiting,
  },
};

interface Props {
  /** What is asked before Back takes effect. */
  question?: keyof typeof QUESTIONS;
  /** What Back does in place of leaving the screen. */
  onBack?(): void;
}

/** Catches the header's arrow, Android's Back and iOS's swipe. Going on to another screen passes. */
export function BackGuard({question, onBack}: Props) {
  const navigation = useNavigation();
  const [asked, setAsked] = useState<NavigationAction>();
  const goBack = (action: NavigationAction) =>
    onBack ? onBack() : navigation.dispatch(action);
  usePreventRemove(!!(question ?? onBack), ({data: {action}}) => {
    if (action.type !== 'GO_BACK' && action.type !== 'POP') {
      navigation.dispatch(action);
    } else if (question) {
      setAsked(action);
    } else {
      goBack(action);
    }
  });
  return (
    asked &&
    question && (
      <Confirm
        danger
        {...QUESTIONS[question]}
        onConfirm={() => goBack(asked)}
        onClose={() => setAsked(undefined)}
      />
    )
  );
}
