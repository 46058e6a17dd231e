import {Banner, Button, Confirm} from 'components';
import {useApp, useAppNavigation, useAppSelector} from 'hooks';
import {useState} from 'react';
import {lostRows} from 'storage/health';
import {strings} from 'strings';

const {lost: words, nameOf} = strings.common.storage;

/** Names what a source lost to damage, until the person says that it is dealt with. */
export function LostRowsNotice({source}: {source: string}) {
  const app = useApp();
  const navigation = useAppNavigation();
  const tables = useAppSelector(state => lostRows.one(state, source));
  const [asking, setAsking] = useState(false);
  if (!tables) {
    return null;
  }
  const names = tables.map(nameOf);
  const lines = [...new Set(names)].map(name =>
    words.line(name, names.filter(other => other === name).length),
  );
  return (
    <>
      <Banner
        tone="warning"
        title={words.title}
        text={[...lines, words.advice].join('\n')}>
        <Button
          kind="text"
          title={words.restore}
          onPress={() => navigation.navigate('Backup')}
        />
        <Button
          kind="text"
          title={words.dismiss}
          onPress={() => setAsking(true)}
        />
      </Banner>
      {asking && (
        <Confirm
          title={words.question}
          body={words.consequence}
          confirm={words.confirm}
          onConfirm={() => app.dispatch(lostRows.drop(source))}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
