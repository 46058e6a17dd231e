import {Prompt, Row} from 'components';
import {placements, setNote} from 'devices';
import {useApp, useAppSelector} from 'hooks';
import {useState} from 'react';
import {strings} from 'strings';
import {textRule} from './details';

const words = strings.sites.note;
const NOTE = textRule(200);

export function NoteRow({serial}: {serial: string}) {
  const app = useApp();
  const note = useAppSelector(
    state => placements.one(state, serial)?.note ?? '',
  );
  const [asking, setAsking] = useState(false);
  function save(typed: string) {
    const {data, error} = NOTE.safeParse(typed);
    if (data !== undefined) {
      setNote(app, serial, data);
    }
    return error?.issues[0].message;
  }
  return (
    <>
      <Row
        icon="map-marker-outline"
        title={words.title}
        detail={note || words.none}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <Prompt
          title={words.title}
          label={words.label}
          initial={note}
          onSave={save}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
