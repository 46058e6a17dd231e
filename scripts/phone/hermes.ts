import assert from 'node:assert/strict';
import {readFileSync} from 'node:fs';
import {runOnHermes} from '../../bench/harness/hermes';
import {answers} from './answers';
import {inProject} from './project';

/** Engines may differ in the last digits of `Math.exp` and the like. */
const TOLERANCE = 1e-12;

/** Gives the number of values compared. */
function compare(hermes: unknown, node: unknown, place: string): number {
  if (node !== null && typeof node === 'object') {
    const other: Record<string, unknown> = Object(hermes);
    assert.deepEqual(Object.keys(other), Object.keys(node), place);
    return Object.entries(node).reduce(
      (count, [key, value]) =>
        count + compare(other[key], value, `${place}.${key}`),
      0,
    );
  }
  const isFraction = typeof node === 'number' && !Number.isInteger(node);
  assert(
    isFraction
      ? Math.abs(Number(hermes) / node - 1) < TOLERANCE
      : hermes === node,
    `${place} is ${hermes} on Hermes and ${node} in Node.`,
  );
  return 1;
}

const font = (weight: string) =>
  readFileSync(inProject(`src/assets/fonts/Roboto-${weight}.ttf`));

export async function checkAnalysisOnHermes(): Promise<string> {
  const inNode = JSON.parse(
    answers({regular: font('Regular'), bold: font('Bold')}),
  );
  // Two engines would also agree on finding nothing.
  for (const {judgement} of inNode.fridges) {
    assert.equal(judgement.verdict, 'alarm');
  }
  assert(inNode.tank.use.ok && inNode.report.length > 0);

  const printed = await runOnHermes(
    inProject('scripts/phone/answersOnHermes.ts'),
  );
  return `${compare(JSON.parse(printed), inNode, 'answers')} values agree with Node`;
}
