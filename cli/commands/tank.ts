import type {Command} from 'commander';

export function addTank(_program: Command): void {}
