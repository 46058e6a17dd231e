import type {Command} from 'commander';

export function addServing(_program: Command): void {}
