import {Banner, Button, Card, Row} from 'components';
import {
  explainFileFailure,
  mimeTypeOf,
  pathOfAttachment,
  pickAttachment,
  type PickedAttachment,
  typeOf,
} from 'files';
import {useApp, useTask} from 'hooks';
import type {Attachment} from 'storage/table';
import {strings} from 'strings';

const {form: words, failures} = strings.certificates;

interface Props {
  /** The one that is saved, or one that was just picked. */
  file: Attachment | PickedAttachment | undefined;
  onPick(file: PickedAttachment): void;
}

/** Attaches a certificate's file, and opens or shares one that is saved. */
export function CertificateFileCard({file, onPick}: Props) {
  const app = useApp();
  const {disk, sharing} = app.platform;
  const picking = useTask('Attaching a certificate', async () => {
    const picked = await pickAttachment(app);
    if (picked.ok && picked.value) {
      onPick(picked.value);
    }
    return picked.ok ? undefined : failures[picked.failure];
  });
  const handing = useTask(
    'Opening a certificate',
    async (_, saved: Attachment, how: 'view' | 'share') => {
      const path = pathOfAttachment(saved);
      if ((await disk.size(path)) === null) {
        return failures.missing;
      }
      return sharing[how](path, mimeTypeOf({type: typeOf(saved.name)})).then(
        () => undefined,
        error =>
          app.log.failure('Opening a certificate')(error) ??
          explainFileFailure(how === 'view' ? 'noViewer' : 'notShared'),
      );
    },
  );
  const saved = file && !('path' in file) ? file : undefined;
  const problem = picking.failed
    ? failures.notAttached
    : (picking.value ?? (saved && handing.value));
  return (
    <>
      <Card flush>
        {file ? (
          <Row
            icon="file-outline"
            title={file.name}
            onPress={saved && (() => handing.start(saved, 'view'))}
            action={
              <Button
                kind="text"
                title={words.replace}
                onPress={() => picking.start()}
              />
            }
          />
        ) : (
          <Row
            icon="paperclip"
            title={words.attach}
            detail={words.attachHint}
            onPress={() => picking.start()}
          />
        )}
        {saved && (
          <Row
            icon="share-variant"
            title={strings.common.share}
            onPress={() => handing.start(saved, 'share')}
          />
        )}
      </Card>
      {!!problem && <Banner tone="warning" text={problem} />}
    </>
  );
}
