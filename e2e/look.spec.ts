/** Walks every screen at 200% text. `look/look.ts` says what is checked on each. */
import {test} from './rig';
import {withLargeText} from './rig/largeText';

import './look/coldChain';
import './look/installer';
import './look/records';
import './look/sites';
import './look/tanks';

test.beforeEach(async ({page}) => {
  test.setTimeout(process.env.SHOTS ? 900_000 : 270_000);
  await withLargeText(page);
});
