/** Files of My Files that the person has said are one log. */
import type {AppContext, RootState} from 'runtime/context';
import {choose} from './choices';
import {selectChoices} from './selectors';
import {fileIdsOf, fileSourceId, historyChoices, sharesFile} from './state';

/** The source that a file opens as: its own, or that of the files it is joined with. */
export function selectFileSource(state: RootState, fileId: string): string {
  const own = fileSourceId(fileId);
  const join = Object.entries(historyChoices.all(state)).find(
    ([source, {isJoined}]) => isJoined && sharesFile(source, own),
  );
  return join?.[0] ?? own;
}

/**
 * Joins a file with these others and no more. A new join starts with the file's
 * corrections. One that is undone keeps its reviews, in case it is made again.
 */
export function joinFiles(app: AppContext, fileId: string, others: string[]) {
  const state = app.getState();
  const source = fileSourceId(fileId, ...others);
  const start = selectChoices(state, selectFileSource(state, fileId));
  for (const id of fileIdsOf(source)) {
    const before = selectFileSource(state, id);
    if (before !== fileSourceId(id)) {
      choose(app, before, {isJoined: false});
    }
  }
  if (others.length > 0) {
    const kept = historyChoices.one(state, source);
    const choices = kept ?? {...start, trip: undefined};
    app.dispatch(historyChoices.put(source, {...choices, isJoined: true}));
  }
}
