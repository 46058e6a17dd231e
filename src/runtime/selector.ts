import {createSelectorCreator, weakMapMemoize} from '@reduxjs/toolkit';

/**
 * Redux Toolkit's `createSelector`, remembering results by their inputs alone.
 * Each poll makes a new state, so remembering by the state too only costs time.
 */
export const createSelector = createSelectorCreator({
  memoize: weakMapMemoize,
  argsMemoize: <Select>(select: Select) => select,
});
