/**
 * What can be proved about the phone apps with no phone and no SDK.
 * `npm run test:phone -- bundle` runs only the checks with that word in their name.
 */
import {checkAndroidProject} from './android';
import {checkBundle} from './bundles';
import {checkAnalysisOnHermes} from './hermes';
import {checkIosProject} from './ios';
import {checkAutolinking, checkCodegen, checkPatches} from './modules';
import type {Check} from './project';
import {checkNativeSyntax} from './syntax';

const CHECKS: Record<string, Check> = {
  'android project': checkAndroidProject,
  'ios project': checkIosProject,
  patches: checkPatches,
  'native syntax': checkNativeSyntax,
  autolinking: checkAutolinking,
  codegen: checkCodegen,
  hermes: checkAnalysisOnHermes,
  'android bundle': () => checkBundle('android'),
  'ios bundle': () => checkBundle('ios'),
};

async function main(word = ''): Promise<void> {
  const chosen = Object.entries(CHECKS).filter(([name]) => name.includes(word));
  if (chosen.length === 0) {
    console.error(`The checks are: ${Object.keys(CHECKS).join(', ')}.`);
    process.exitCode = 2;
  }
  for (const [name, check] of chosen) {
    try {
      const detail = await check();
      console.log(`ok      ${name}${detail ? `: ${detail}` : ''}`);
    } catch (error) {
      console.error(`FAILED  ${name}\n`, error);
      process.exitCode = 1;
    }
  }
}

void main(process.argv[2]);
