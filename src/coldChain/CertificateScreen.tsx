import {certificateSchema} from 'analysis/coldChain';
import {
  Banner,
  Button,
  Card,
  DateField,
  FormField,
  LeaveGuard,
  Page,
  Row,
  Sheet,
  useSnackbar,
} from 'components';
import {dateInput} from 'components/inputRules';
import {InitialsField, SIGNED, WithdrawalForm} from 'components/signature';
import {keepAttachment, type PickedAttachment} from 'files';
import {useApp, useTask, useZodForm} from 'hooks';
import {useState} from 'react';
import type {ScreenProps} from 'runtime/routes';
import {strings} from 'strings';
import {dayText, localZone} from 'tools/zone';
import {v4 as uuid} from 'uuid';
import {z} from 'zod';
import {saveCertificate, selectCertificates} from './certificates';
import {CertificateFileCard} from './parts/certificateFileCard';
import {selectLastInitials} from './selectors';

const {form: words, withdraw, failures} = strings.certificates;

const {number, laboratory} = certificateSchema.shape;

const FORM = SIGNED.extend({
  number: z.string().trim().min(1, words.noNumber).pipe(number),
  laboratory: z.string().trim().min(1, words.noLaboratory).pipe(laboratory),
  date: dateInput.refine(
    date => date <= dayText(Date.now(), localZone()),
    words.inFuture,
  ),
  expiry: dateInput,
}).refine(({date, expiry}) => expiry > date, {
  path: ['expiry'],
  message: words.notAfter,
});

/** Adds a certificate, or corrects or withdraws one. */
export function CertificateScreen({
  navigation,
  route,
}: ScreenProps<'Certificate'>) {
  const {serial} = route.params;
  const app = useApp();
  const say = useSnackbar();
  // A second try at saving corrects the first, and adds no other.
  const [id] = useState(() => route.params.id ?? uuid());
  const [before] = useState(() =>
    selectCertificates(app.getState(), serial).find(one => one.id === id),
  );
  const lastInitials = selectLastInitials(app.getState());
  const {control, handleSubmit, formState} = useZodForm(FORM, {
    number: before?.number ?? '',
    laboratory: before?.laboratory ?? '',
    date: before?.date ?? '',
    expiry: before?.expiry ?? '',
    initials: lastInitials,
  });
  const [picked, setPicked] = useState<PickedAttachment>();
  const [isWithdrawing, setWithdrawing] = useState(false);

  const saving = useTask(
    'Saving a certificate',
    async (_, entry: Parameters<typeof saveCertificate>[2]) => {
      if (picked && !entry.withdrawn) {
        await keepAttachment(app, picked, picked.path);
      }
      const isSaved = await saveCertificate(app, serial, entry);
      if (isSaved) {
        navigation.popTo('Certificates', {serial});
        say(entry.withdrawn ? withdraw.saved : words.saved);
      }
      return isSaved;
    },
  );
  const file = picked
    ? {name: picked.name, sha256: picked.sha256}
    : before?.file;
  return (
    <Page
      footer={
        <>
          {(saving.failed || saving.value === false) && (
            <Banner tone="warning" text={failures.notSaved} />
          )}
          <Button
            title={strings.common.save}
            busy={saving.running}
            onPress={() =>
              handleSubmit(typed =>
                saving.start({...typed, id, ...(file && {file})}),
              )()
            }
          />
        </>
      }>
      <Card>
        {(['number', 'laboratory'] as const).map(name => (
          <FormField
            key={name}
            {...{control, name}}
            label={words[name]}
            autoCorrect={false}
            maxLength={certificateSchema.shape[name].maxLength ?? undefined}
          />
        ))}
        {(['date', 'expiry'] as const).map(name => (
          <FormField
            key={name}
            {...{control, name}}
            label={words[name]}
            as={DateField}
          />
        ))}
        <InitialsField control={control} />
      </Card>
      <CertificateFileCard file={picked ?? before?.file} onPick={setPicked} />
      {before && (
        <Card flush>
          <Row
            danger
            icon="cancel"
            title={withdraw.row}
            onPress={() => setWithdrawing(true)}
          />
        </Card>
      )}
      {before && isWithdrawing && (
        <Sheet title={withdraw.row} onClose={() => setWithdrawing(false)}>
          <WithdrawalForm
            text={withdraw.text}
            confirm={withdraw.confirm}
            lastInitials={lastInitials}
            onSave={({initials, reason}) => {
              setWithdrawing(false);
              void saving.start({...before, initials, withdrawn: reason});
            }}
            onCancel={() => setWithdrawing(false)}
          />
        </Sheet>
      )}
      <LeaveGuard unsaved={formState.isDirty || !!picked} />
    </Page>
  );
}
