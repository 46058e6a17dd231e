import {useDeferredValue, type ReactNode} from 'react';

/** Has React draw its children in slices when they first show, so that opening a screen holds up no touch. */
export const Deferred = ({children}: {children: ReactNode}) =>
  useDeferredValue(true, false) ? children : null;
