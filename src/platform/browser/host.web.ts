import {CALL_PATH, type HostCalls} from './hostCalls';
import {reportFailure} from '../failures';

export async function askHost<Name extends keyof HostCalls>(
  name: Name,
  ...[argument]: Parameters<HostCalls[Name]>
): Promise<ReturnType<HostCalls[Name]>> {
  const reply = await fetch(CALL_PATH + name, {
    method: 'POST',
    headers: {'Content-Type': 'application/json'},
    body: JSON.stringify(argument ?? {}),
  });
  if (!reply.ok) {
    throw new Error(await reply.text());
  }
  return reply.json();
}

export const hostSettings = askHost('start').catch(
  error => reportFailure('Asking the host')(error) ?? {catalogUrl: null},
);
