import type { Command } from 'commander';
import type { CuratorSession } from '../session';

export function addSourceCommands(_program: Command, _session: CuratorSession): void {}
