import {fail} from 'tools/result';
import type {Reply} from './failure';

/** Who wants the device. A person's call goes first, and cancels a running `sync` call. */
export type Priority = 'person' | 'poll' | 'sync';

export interface CallOptions {
  signal?: AbortSignal;
  /** `person` unless given. */
  priority?: Priority;
}

interface Turn {
  priority: Priority;
  /** Given for a call that gives way to a person's. */
  giveWay?(): void;
  begin(): void;
}

const RANK: Record<Priority, number> = {person: 0, poll: 1, sync: 2};

/** Small devices serve one connection at a time, so calls to each take turns. */
export function createTurns() {
  /** The first turn of each line is the running one. */
  const lines = new Map<string, Turn[]>();

  function join(key: string, turn: Turn) {
    const line = lines.get(key) ?? [];
    lines.set(key, line);
    const place = line.findIndex(
      (other, index) => index > 0 && RANK[other.priority] > RANK[turn.priority],
    );
    line.splice(place < 0 ? line.length : place, 0, turn);
    if (line.length === 1) {
      turn.begin();
    } else if (turn.priority === 'person') {
      line[0].giveWay?.();
    }
  }

  function leave(key: string, turn: Turn) {
    const line = lines.get(key) ?? [];
    const place = line.indexOf(turn);
    line.splice(place, 1);
    if (line.length === 0) {
      lines.delete(key);
    } else if (place === 0) {
      line[0].begin();
    }
  }

  return async function takeTurn<Value>(
    key: string,
    {signal, priority = 'person'}: CallOptions,
    call: (signal?: AbortSignal) => Reply<Value>,
  ): Reply<Value> {
    if (signal?.aborted) {
      return fail({reason: 'cancelled'});
    }
    const own = priority === 'sync' ? new AbortController() : undefined;
    const turn: Turn = {
      priority,
      giveWay: own && (() => own.abort()),
      begin() {},
    };
    const cancel = () => {
      own?.abort();
      turn.begin();
    };
    signal?.addEventListener('abort', cancel);
    await new Promise<void>(resolve => {
      turn.begin = resolve;
      join(key, turn);
    });
    try {
      const ending = own?.signal ?? signal;
      return ending?.aborted ? fail({reason: 'cancelled'}) : await call(ending);
    } finally {
      signal?.removeEventListener('abort', cancel);
      leave(key, turn);
    }
  };
}
