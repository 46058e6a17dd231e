import {describeVerdict, VERDICT_TONES} from 'analysis/coldChain';
import {Row, TONE_ICON} from 'components';
import {useAppSelector} from 'hooks';
import {strings} from 'strings';
import {formatDateTime} from 'tools/format';
import {type ProbeInUse, selectChecks} from '../selectors';
import {useUnit, useZone} from '../useColdChain';
import {degreesOrNone} from '../wording';
import {ListCard} from './listCard';

export function ChecksCard({
  serial,
  probe: {key: probe, profile},
}: {
  serial: string;
  probe: ProbeInUse;
}) {
  const unit = useUnit();
  const zone = useZone(serial);
  const degrees = (celsius: number | null) =>
    degreesOrNone(celsius, unit, profile);
  return (
    <ListCard
      title={strings.report.checks.title}
      items={useAppSelector(state => selectChecks(state, serial, probe))}
      renderRow={(check, key) => (
        <Row
          key={key}
          icon={TONE_ICON[VERDICT_TONES[check.verdict]]}
          tone={VERDICT_TONES[check.verdict]}
          title={`${formatDateTime(check.at, zone)} · ${check.initials}`}
          detail={strings.coldChain.check.figures(
            describeVerdict(check),
            degrees(check.currentC),
            degrees(check.minC),
            degrees(check.maxC),
          )}
        />
      )}
    />
  );
}
