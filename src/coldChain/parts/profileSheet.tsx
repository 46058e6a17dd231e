import {
  isFarFrom,
  PRESETS,
  type Profile,
  suggestProfile,
} from 'analysis/coldChain';
import {displayOf} from 'analysis/display';
import {Banner, Button, Sheet, Text} from 'components';
import {InitialsField, SIGNED} from 'components/signature';
import deepEqual from 'fast-deep-equal';
import {isFileSource, syncNow} from 'history';
import {useApp, useAppSelector, useJob, useZodForm} from 'hooks';
import {useCallback, useState} from 'react';
import {strings} from 'strings';
import {z} from 'zod';
import {readUsualTemperatures, setProfile} from '../actions';
import {nameOfProbe, type Probe, selectLastInitials} from '../selectors';
import {summaries} from '../state';
import {useProbes, useUnit} from '../useColdChain';
import {describeProfile} from '../wording';
import {ProfilePicker} from './profilePicker';
import {RulesEditor} from './rulesEditor';

const words = strings.coldChain.profile;

/** Nothing rests on a file's profile but the report that names it. */
const UNSIGNED = z.object({initials: z.string().transform(() => '')});

/** Gives every probe of a source its profile, or marks it as not in use. */
export function ProfileSheet({
  source,
  onClose,
}: {
  source: string;
  onClose(): void;
}) {
  const app = useApp();
  const unit = useUnit();
  const isFile = isFileSource(source);
  const probes = useProbes(source);
  const summary = useAppSelector(state => summaries.one(state, source));
  // A sync that ends while the sheet is open may bring more probes, or their past.
  const extent = probes
    .map(({key, series}) => [key, series?.unit, series?.first])
    .join();
  const usual = useJob(
    useCallback(
      async job =>
        extent ? readUsualTemperatures(app, source, job) : undefined,
      [app, source, extent],
    ),
  );
  const {control, handleSubmit, formState} = useZodForm(
    isFile ? UNSIGNED : SIGNED,
    {
      initials: selectLastInitials(app.getState()),
    },
  );
  const [picks, setPicks] = useState(new Map<string, Profile | null>());
  const [editing, setEditing] = useState<Probe>();
  const [isQueried, setQueried] = useState(false);

  // An alarm that only the logger knows of would be told to nobody once its probe is not in use.
  const isRetiring =
    !isFile &&
    probes.some(({key, profile}) => profile && picks.get(key) === null);
  const lastSync = useJob(
    useCallback(async () => {
      if (isRetiring) {
        await syncNow(app, source);
        await app.services.monitors.evaluate(source);
      }
    }, [app, source, isRetiring]),
  );

  function pick({key}: Probe, profile: Profile | null) {
    setPicks(new Map(picks).set(key, profile));
    setEditing(undefined);
    setQueried(false);
  }
  const lines = probes.map(probe => {
    const {key, profile} = probe;
    const usualC = usual.value?.get(key);
    const reading = usualC !== undefined && displayOf('°C', unit).text(usualC);
    const chosen = picks.has(key) ? picks.get(key) : profile;
    const value =
      chosen === undefined && usualC !== undefined
        ? suggestProfile(usualC, unit)
        : chosen;
    const isChanged = !deepEqual(value, profile);
    const hidesAlarm =
      value === null &&
      isChanged &&
      summary?.probes.some(
        one => one.reading === key && (one.unreviewed > 0 || one.awaitsAdvice),
      );
    return {
      probe,
      value,
      heading: words.heading(nameOfProbe(probe), reading),
      isSuggested: value !== chosen,
      error:
        value === undefined
          ? words.noChoice
          : hidesAlarm
            ? words.reviewFirst
            : undefined,
      query:
        value &&
        reading &&
        isChanged &&
        isFarFrom(value, usualC) &&
        words.far.text(
          nameOfProbe(probe),
          reading,
          describeProfile(value, unit),
        ),
    };
  });
  const queries = lines.flatMap(({query}) => query || []);

  const save = (isConfirmed: boolean) =>
    handleSubmit(({initials}) => {
      if (lines.some(({error}) => error)) {
        return;
      }
      if (queries.length > 0 && !isConfirmed) {
        return setQueried(true);
      }
      for (const {probe, value} of lines) {
        setProfile(app, source, probe.key, value ?? null, initials);
      }
      onClose();
    })();

  if (editing) {
    return (
      <RulesEditor
        profile={
          lines.find(({probe}) => probe.key === editing.key)?.value ??
          PRESETS['vaccine-fridge']
        }
        onDone={profile => pick(editing, profile)}
        onClose={() => setEditing(undefined)}
      />
    );
  }
  return (
    <Sheet
      title={words.ask}
      holdsInput={picks.size > 0 || formState.isDirty}
      onClose={onClose}>
      {lines.map(({probe, error, ...line}) => (
        <ProfilePicker
          key={probe.key}
          {...line}
          error={formState.isSubmitted ? error : undefined}
          onPick={profile => pick(probe, profile)}
          onCustom={() => setEditing(probe)}
        />
      ))}
      {!isFile && (
        <>
          <Text variant="detail" tone="muted">
            {probes.some(({changes}) => changes.length > 0)
              ? words.later
              : words.first}
          </Text>
          <InitialsField control={control} />
        </>
      )}
      {isQueried && queries.length > 0 ? (
        <Banner
          tone="warning"
          title={words.far.title}
          text={queries.join('\n')}>
          <Button
            kind="text"
            title={words.far.confirm}
            onPress={() => save(true)}
          />
        </Banner>
      ) : (
        <Button
          title={strings.common.save}
          disabled={usual.running || lastSync.running}
          onPress={() => save(false)}
        />
      )}
    </Sheet>
  );
}
