import {devices} from 'devices/state';
import type {CallFailure} from 'protocol/failure';
import {perApp, type AppContext} from 'runtime/context';
import {strings} from 'strings';
import {fail, ok} from 'tools/result';
import {throwIfCancelled} from 'tools/steps';
import type {Result} from 'types';
import type {Credentials} from '../credentials';
import {createEvidence, type Evidence} from './evidence';
import type {Note, Unreached} from './types';
import type {Visit} from './visit';

/** The devices that were sent credentials, and whether each is known to have no network still. */
const blanksOf = perApp(() => new Map<string, boolean>());

export const wasSentTo = (app: AppContext, serial: string) =>
  blanksOf(app).has(serial);

/** For a device that had no network and has turned one down. */
export const noteStillBlank = (app: AppContext, serial: string) =>
  blanksOf(app).set(serial, true);

interface Delivery {
  serial: string;
  visit: Visit;
  note: Note;
  credentials: Credentials;
}

/**
 * Posts once, straight after the network and the serial were checked. A lost
 * reply is no failure, since the device may have changed channel before it answered.
 */
export async function deliver(
  app: AppContext,
  {serial, visit, note, credentials}: Delivery,
  signal: AbortSignal,
): Promise<
  Result<{evidence: Evidence; isBlank: boolean}, CallFailure | Unreached>
> {
  const state = await visit.wifiState(signal);
  const checked = await visit.recheck(signal);
  const isThere = checked.ok && (await visit.isThere());
  throwIfCancelled(signal);
  if (!checked.ok || !isThere) {
    return fail(checked.ok ? 'silent' : checked.failure);
  }

  const blanks = blanksOf(app);
  const before = state === 'gone' ? null : state;
  const isUntouched = before === 'idle' && !blanks.has(serial);
  const isBlank =
    !devices.one(app.getState(), serial) &&
    before !== 'connected' &&
    (blanks.get(serial) ?? isUntouched);
  blanks.set(serial, false);

  const events = strings.setup.events;
  note(events.sending(before));
  const {address} = checked.value;
  const reply = await app.client.sendWifi(address, credentials, {signal});
  throwIfCancelled(signal);
  if (!reply.ok && reply.failure.reason === 'refused') {
    note(events.refused(reply.failure.status));
    blanks.set(serial, isBlank);
    return fail(reply.failure);
  }
  note(reply.ok ? events.accepted : events.unanswered);
  const facts = {before, isUntouched, isBlank, isAcknowledged: reply.ok};
  return ok({evidence: createEvidence(facts), isBlank});
}
