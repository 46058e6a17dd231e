import PQueue from 'p-queue';
import type {AppContext} from 'runtime/context';
import {createSession, type Setup} from './flow/session';
import type {SharedSetup} from './flow/types';

declare module 'runtime/context' {
  interface Services {
    setup: ReturnType<typeof createSetupService>;
  }
}

export function createSetupService(app: AppContext) {
  const shared: SharedSetup = {
    leaving: new PQueue({concurrency: 1}),
    sentTo: new Map(),
  };
  let sessions: Setup[] = [];
  app.onStop(() => sessions.forEach(session => session.close()));
  return {
    /**
     * With a serial, only that device's label is taken. The phone has one radio,
     * so a session that is open further down the stack goes back to its scanner.
     */
    open(onlySerial?: string): Setup {
      sessions = sessions.filter(session => session.isOpen());
      sessions.forEach(session => session.scanAgain());
      const session = createSession(app, shared, onlySerial);
      sessions.push(session);
      return session;
    },
  };
}
