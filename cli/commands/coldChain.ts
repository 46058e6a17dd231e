import type {Command} from 'commander';

export function addColdChain(_program: Command): void {}
