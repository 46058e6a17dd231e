import {strings} from 'strings';

export type SetupErrorReason = keyof typeof strings.setup.errors;

/** Why setup cannot go on as it is. It never holds a key or a password. */
export class SetupError extends Error {
  constructor(
    readonly reason: SetupErrorReason,
    /** A sentence about this case, such as the serial that answered. */
    readonly detail?: string,
  ) {
    super(reason);
  }
}

/** A title, and a text that says what to do next. */
export function explainError({reason, detail}: SetupError) {
  const {title, text}: {title: string; text?: string} =
    strings.setup.errors[reason];
  return {title, text: [detail, text].filter(Boolean).join(' ')};
}

/** For the log. Of any other error it gives only the name, since a native call's message may quote the key. */
export const reasonOf = (error: unknown) =>
  error instanceof SetupError ? error.reason : `${(error as Error)?.name}`;
