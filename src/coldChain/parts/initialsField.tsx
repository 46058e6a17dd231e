import {initialsSchema} from 'analysis/coldChain';
import {Field} from 'components';
import {useApp} from 'hooks';
import {useState} from 'react';
import {strings} from 'strings';
import {selectLastInitials} from '../selectors';

const words = strings.coldChain;

/** A field that starts with the initials used last. `read` gives them, or else marks the field. */
export function useInitialsField() {
  const app = useApp();
  const [text, setText] = useState(() => selectLastInitials(app.getState()));
  const [tried, setTried] = useState(false);
  const {data: initials} = initialsSchema.safeParse(text);
  return {
    read() {
      setTried(true);
      return initials;
    },
    field: (
      <Field
        label={words.initials}
        autoCapitalize="characters"
        autoCorrect={false}
        maxLength={initialsSchema.maxLength ?? undefined}
        value={text}
        error={tried && !initials ? words.noInitials : undefined}
        onChangeText={setText}
      />
    ),
  };
}
