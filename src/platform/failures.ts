import {createEarlyEvents} from './earlyEvents';

const failures = createEarlyEvents<[doing: string, error: unknown]>();

/** A handler for `catch`, where the phone fails at something that no caller waits for. */
export const reportFailure =
  (doing: string) =>
  (error: unknown): undefined => {
    failures.tell(doing, error);
  };

export const onFailure = failures.listen;
