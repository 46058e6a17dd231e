import {InvalidArgumentError, Option, type Command} from 'commander';
import type {ServeOptions} from '../host/run';

/** A browser keeps data for each port, so these are fixed, and the demo's is its own. */
const PORTS = {demo: 4780, open: 4781, standin: 4782};

function portNumber(text: string): number {
  if (!/^\d+$/.test(text) || Number(text) > 65535) {
    throw new InvalidArgumentError('Give a number from 0 to 65535.');
  }
  return Number(text);
}

const port = (byDefault: number) =>
  new Option('--port <number>', 'the port on 127.0.0.1; 0 takes a free one')
    .argParser(portNumber)
    .default(byDefault);
const files = () =>
  new Option('--files <folder>', "add a folder's files to the loggers");
const noOpen = () => new Option('--no-open', 'do not start a browser');

// Loaded on use, so that the log commands start without the servers.
const run =
  (name: 'runDemo' | 'runOpen' | 'runStandIns') =>
  async (options: ServeOptions) =>
    (await import('../host/run'))[name](options);

export function addServing(program: Command): void {
  program
    .command('demo')
    .description('serve the app with stand-in devices, all on loopback')
    .addOption(port(PORTS.demo))
    .addOption(files())
    .addOption(noOpen())
    .action(run('runDemo'));

  program
    .command('open')
    .description("serve the app for the devices on this computer's network")
    .addOption(port(PORTS.open))
    .option('--catalog <url>', "the firmware catalog's address")
    .addOption(noOpen())
    .action(run('runOpen'));

  program
    .command('standin')
    .description('run stand-in devices alone, to try a phone build')
    .addOption(port(PORTS.standin))
    .option('--interface <name>', 'serve on this interface, not on loopback')
    .addOption(files())
    .action(run('runStandIns'));
}
