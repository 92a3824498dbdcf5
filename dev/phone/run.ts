import {execFileSync} from 'node:child_process';

export const PLATFORMS = ['android', 'ios'] as const;
export type Platform = (typeof PLATFORMS)[number];

/** Runs a tool quietly and gives its output. If it fails, the error holds what it printed. */
export const run = (tool: string, ...args: string[]): string =>
  execFileSync(tool, args, {encoding: 'utf8', stdio: 'pipe', maxBuffer: Infinity});
