import type {Command} from 'commander';

export function addRead(_program: Command): void {}
