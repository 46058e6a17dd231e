import {Command} from 'commander';
import {description, version} from '../package.json';
import {addColdChain} from './commands/coldChain';
import {addRead} from './commands/read';
import {addServing} from './commands/serve';
import {addTank} from './commands/tank';

const FAILED = 2;

const program = new Command('mondev')
  .description(description)
  .version(version)
  .exitOverride(({exitCode}) => process.exit(exitCode && FAILED));

for (const add of [addServing, addRead, addColdChain, addTank]) {
  add(program);
}

program.parseAsync().catch((error: unknown) => {
  const message = error instanceof Error ? error.message : String(error);
  console.error(`mondev: ${message.replace(/\s*\n\s*/g, ' ')}`);
  process.exitCode = FAILED;
});
