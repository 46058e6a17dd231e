/** Gives devices the settings of another. Each use case says what that means for its own. */
import {askToNotify, type CopiedSetting} from 'monitors';
import type {AppContext, RootState} from 'runtime/context';

export const describeSettings = (
  app: AppContext,
  state: RootState,
  serial: string,
) =>
  app.services.monitors.useCases.flatMap(({settings}) =>
    settings.describe(state, serial),
  );

export const planCopy = (
  app: AppContext,
  state: RootState,
  from: string,
  to: string,
) =>
  app.services.monitors.useCases.flatMap(({settings}) =>
    settings.copy(state, from, to),
  );

export const changesAnything = (plan: CopiedSetting[]) =>
  plan.some(({apply}) => apply);

/** The initials to suggest, or undefined if nothing in the plan is signed. */
export const initialsOf = (plan: CopiedSetting[]) =>
  plan.find(({initials}) => initials !== undefined)?.initials;

export function applyCopy(
  app: AppContext,
  plan: CopiedSetting[],
  initials = '',
): void {
  plan.forEach(({apply}) => apply?.(app, initials));
  void askToNotify(app);
}
