import {
  Button,
  Card,
  EmptyState,
  FormField,
  LeaveGuard,
  Page,
  Row,
  Text,
  useSnackbar,
} from 'components';
import {
  selectCurrentSite,
  selectSerialsAt,
  selectSerialsByName,
  sites,
} from 'devices';
import {useApp, useAppNavigation, useZodForm} from 'hooks';
import {useState} from 'react';
import {strings} from 'strings';
import {detailsRule, saveDetails} from './details';

const {details: words, handover} = strings.sites;
const FIELDS = ['name', 'address', 'programme'] as const;
const BLANK = {name: '', address: '', programme: ''};

/** The details of the site that the list showed. It stays on that site, wherever the phone goes meanwhile. */
export function SiteScreen() {
  const app = useApp();
  const navigation = useAppNavigation();
  const say = useSnackbar();
  const state = app.getState();
  const [site, setSite] = useState(selectCurrentSite(state));
  const {control, handleSubmit, formState, reset} = useZodForm(
    detailsRule(state, site),
    sites.one(state, site) ?? BLANK,
  );
  const save = () =>
    handleSubmit(details => {
      setSite(saveDetails(app, site, details));
      reset(details);
      say(words.saved);
    })();

  if (selectSerialsAt(state, site).length === 0) {
    return (
      <Page>
        <EmptyState
          icon="map-marker-outline"
          title={words.none}
          text={words.row}
        />
      </Page>
    );
  }
  return (
    <Page footer={<Button title={strings.common.save} onPress={save} />}>
      <LeaveGuard unsaved={formState.isDirty} />
      <Card>
        <Text tone="muted">{words.hint}</Text>
        {FIELDS.map(name => (
          <FormField
            key={name}
            control={control}
            name={name}
            label={words[name]}
          />
        ))}
      </Card>
      <Card flush>
        <Row
          opens
          icon="file-sign"
          title={handover.title}
          detail={formState.isDirty ? handover.saveFirst : handover.row}
          disabled={formState.isDirty}
          onPress={() =>
            navigation.navigate('Batch', {
              action: 'handover',
              serials: selectSerialsByName(app.getState(), site),
            })
          }
        />
      </Card>
    </Page>
  );
}
