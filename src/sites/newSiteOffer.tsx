import {Banner, Button, Prompt} from 'components';
import {moveToSite, selectSiteOf, selectUnsure} from 'devices';
import {useApp, useAppSelector} from 'hooks';
import {useState} from 'react';
import {strings} from 'strings';
import {createSite} from './details';

const {offer: words, details} = strings.sites;

/** Asks for a name, and moves the devices there. */
export function NewSitePrompt(props: {serials: string[]; onClose(): void}) {
  const app = useApp();
  return (
    <Prompt
      title={words.create}
      label={details.name}
      initial=""
      onClose={props.onClose}
      onSave={name => createSite(app, name, props.serials)}
    />
  );
}

function Offer({serials}: {serials: string[]}) {
  const app = useApp();
  const site = useAppSelector(state => selectSiteOf(state, serials[0]));
  const [naming, setNaming] = useState(false);
  return (
    <>
      <Banner
        tone="info"
        icon="map-marker-plus-outline"
        title={words.title}
        text={words.text(serials.length)}>
        <Button
          kind="text"
          title={words.keep}
          onPress={() => moveToSite(app, serials, site)}
        />
        <Button
          kind="text"
          title={words.create}
          onPress={() => setNaming(true)}
        />
      </Banner>
      {naming && (
        <NewSitePrompt serials={serials} onClose={() => setNaming(false)} />
      )}
    </>
  );
}

/** Shown after devices were added while none of their site's answered. */
export function NewSiteOffer() {
  const serials = useAppSelector(selectUnsure);
  return serials.length > 0 && <Offer serials={serials} />;
}
