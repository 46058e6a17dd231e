import {CrashGuard} from 'components';
import type {ReactElement} from 'react';
import {Deferred} from './deferred';

/** The layout of every screen, in the stack and in the tabs. */
export const guarded = ({children}: {children: ReactElement}) => (
  <CrashGuard>
    <Deferred>{children}</Deferred>
  </CrashGuard>
);
