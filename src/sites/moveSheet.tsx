import {Row, Sheet, useSnackbar} from 'components';
import {moveToSite, selectSiteOf} from 'devices';
import {useApp} from 'hooks';
import {useState} from 'react';
import {strings} from 'strings';
import {NewSitePrompt} from './newSiteOffer';
import {useSites} from './useSites';

const {selection: words, offer} = strings.sites;

/** `serials` are of one site. */
export function MoveSheet({
  serials,
  onClose,
}: {
  serials: string[];
  onClose(): void;
}) {
  const app = useApp();
  const say = useSnackbar();
  const own = selectSiteOf(app.getState(), serials[0]);
  const others = useSites().filter(({id}) => id !== own);
  const [naming, setNaming] = useState(others.length === 0);
  if (naming) {
    return <NewSitePrompt serials={serials} onClose={onClose} />;
  }
  return (
    <Sheet flush title={words.move} onClose={onClose}>
      {others.map(({id, name}) => (
        <Row
          key={id}
          icon="map-marker-outline"
          title={name}
          onPress={() => {
            onClose();
            moveToSite(app, serials, id);
            say(words.moved(serials.length, name));
          }}
        />
      ))}
      <Row icon="plus" title={offer.create} onPress={() => setNaming(true)} />
    </Sheet>
  );
}
