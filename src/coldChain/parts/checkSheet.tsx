import {Banner, Button, Sheet, useSnackbar} from 'components';
import {InitialsField, SIGNED} from 'components/signature';
import {useApp, useZodForm} from 'hooks';
import {useState} from 'react';
import {strings} from 'strings';
import {selectLastInitials} from '../selectors';
import {useRound} from '../useRound';
import {CheckFindings} from './checkFindings';

const words = strings.coldChain.check;

/** Syncs one unit, shows the figures since its last check, and records those at the moment of signing. */
export function CheckSheet({
  serial,
  onClose,
}: {
  serial: string;
  onClose(): void;
}) {
  const app = useApp();
  const say = useSnackbar();
  const {control, handleSubmit} = useZodForm(SIGNED, {
    initials: selectLastInitials(app.getState()),
  });
  const [serials] = useState([serial]);
  const round = useRound(serials, () => {
    onClose();
    say(words.saved);
  });
  return (
    <Sheet title={words.title} onClose={onClose}>
      <CheckFindings
        serial={serial}
        check={round.shown.get(serial)}
        onRetry={() => round.prepare(serial)}
      />
      {round.hasChanged && <Banner tone="warning" text={words.changed} />}
      {round.hasFailed && <Banner tone="warning" text={words.failed} />}
      <InitialsField control={control} />
      <Button
        title={words.save}
        disabled={!round.canSign}
        busy={round.signing.running}
        onPress={() =>
          handleSubmit(({initials}) => round.signing.start(initials))()
        }
      />
    </Sheet>
  );
}
