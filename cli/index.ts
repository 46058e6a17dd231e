import {Command} from 'commander';
import {description, version} from '../package.json';

const FAILED = 2;

const COMMANDS = [
  {
    names: ['demo', 'open', 'standin'],
    load: async () => (await import('./commands/serve')).addServing,
  },
  {
    names: ['read'],
    load: async () => (await import('./commands/read')).addRead,
  },
  {
    names: ['cold-chain'],
    load: async () => (await import('./commands/coldChain')).addColdChain,
  },
  {
    names: ['tank'],
    load: async () => (await import('./commands/tank')).addTank,
  },
];

/** A command starts with its own code alone. Help and mistakes need every command. */
async function main(): Promise<void> {
  const program = new Command('mondev')
    .description(description)
    .version(version)
    .exitOverride(({exitCode}) => process.exit(exitCode && FAILED));
  const named = COMMANDS.find(({names}) => names.includes(process.argv[2]));
  for (const {load} of named ? [named] : COMMANDS) {
    (await load())(program);
  }
  await program.parseAsync();
}

main().catch((error: unknown) => {
  const message = error instanceof Error ? error.message : String(error);
  console.error(`mondev: ${message.replace(/\s*\n\s*/g, ' ')}`);
  process.exitCode = FAILED;
});
