import type {Platform} from './contracts';

type Listener = Parameters<Platform['onFailure']>[0];

/** Those that came before the app had started. */
const unheard: Parameters<Listener>[] = [];
let listener: Listener | undefined;

/** A handler for `catch`, where the phone fails at something that no caller waits for. */
export const reportFailure =
  (doing: string) =>
  (error: unknown): undefined => {
    if (listener) {
      listener(doing, error);
    } else {
      unheard.push([doing, error]);
    }
  };

export const onFailure: Platform['onFailure'] = next => {
  listener = next;
  unheard.splice(0).forEach(failure => next(...failure));
  return () => {
    listener = undefined;
  };
};
