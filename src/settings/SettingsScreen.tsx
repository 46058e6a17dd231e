import {BackupRow} from 'backup/ui';
import {Card, Page, RadioList, Row, SectionTitle, Sheet} from 'components';
import {useApp, useAppNavigation, useAppSelector, useOpenSamples} from 'hooks';
import {useState} from 'react';
import {strings} from 'strings';
import {ClearFilesRow} from './clearFilesRow';
import {PREFERENCES, type Preference} from './preferences';
import {selectSettings, settingsChanged} from 'storage/preferences';

const words = strings.settings;

export function SettingsScreen() {
  const app = useApp();
  const navigation = useAppNavigation();
  const settings = useAppSelector(selectSettings);
  const openSamples = useOpenSamples();
  const [open, setOpen] = useState<Preference>();
  return (
    <Page>
      <Card flush>
        <Row
          opens
          icon="shield-moon-outline"
          title={strings.watch.title}
          detail={strings.watch.row}
          onPress={() => navigation.navigate('KeepWatch')}
        />
      </Card>
      <SectionTitle>{words.sections.display}</SectionTitle>
      <Card flush>
        {PREFERENCES.map(preference => (
          <Row
            opens
            key={preference.key}
            icon={preference.icon}
            title={preference.title}
            detail={
              preference.choices.find(
                ({value}) => value === settings[preference.key],
              )?.title
            }
            onPress={() => setOpen(preference)}
          />
        ))}
      </Card>
      <SectionTitle>{words.sections.data}</SectionTitle>
      <Card flush>
        <Row
          opens
          icon="map-marker-outline"
          title={strings.sites.details.title}
          detail={strings.sites.details.row}
          onPress={() => navigation.navigate('Site')}
        />
        <BackupRow />
        <ClearFilesRow />
      </Card>
      <SectionTitle>{words.sections.about}</SectionTitle>
      <Card flush>
        <Row
          opens
          icon="help-circle-outline"
          title={strings.help.title}
          detail={strings.help.detail}
          onPress={() => navigation.navigate('Help')}
        />
        {openSamples && (
          <Row
            opens
            icon="flask-outline"
            {...strings.samples.offer}
            onPress={openSamples}
          />
        )}
        <Row
          icon="information-outline"
          title={words.version}
          detail={app.platform.build.version}
        />
        <Row
          opens
          icon="script-text-outline"
          title={words.notices}
          onPress={() => navigation.navigate('Notices')}
        />
      </Card>
      {open && (
        <Sheet flush title={open.title} onClose={() => setOpen(undefined)}>
          <RadioList
            label={open.title}
            choices={open.choices}
            value={settings[open.key]}
            onChange={value => {
              app.dispatch(
                settingsChanged(app.getState(), {[open.key]: value}),
              );
              setOpen(undefined);
            }}
          />
        </Sheet>
      )}
    </Page>
  );
}
