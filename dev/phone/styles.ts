import assert from 'node:assert/strict';
import {readFileSync} from 'node:fs';
import {runInNewContext} from 'node:vm';

import {run} from './run';

/** NativeWind's table: for each class, its normal rules, and their declarations. */
interface NativeStyles {
  rules?: Record<string, {n?: {d?: unknown[]}[]}>;
}

/** The classes that Tailwind finds in the app, and so the ones that a browser shows. */
export function classesInUse(): string[] {
  const selectors = run('tailwindcss', '--input=global.css').matchAll(/^\s*\.((?:\\.|[\w-])+)/gm);
  const names = new Set([...selectors].map(([, name = '']) => name.replaceAll('\\', '')));
  // Tailwind also takes plain words of the code, such as "filter" and "table", for classes.
  const classes = [...names].filter(name => name.includes('-'));
  assert(classes.length > 0, "Tailwind finds none of the app's classes.");
  return classes;
}

/** Fails if a class does nothing on the phone. NativeWind says nothing when it drops one, or when it drops them all. */
export function checkStyles(bundle: string, classes: string[]): void {
  const [table = '{}'] = /\{"\$compiled":true.*\}/.exec(readFileSync(bundle, 'utf8')) ?? [];
  const {rules = {}} = runInNewContext(`(${table})`) as NativeStyles;
  const dropped = classes.filter(name => !rules[name]?.n?.some(rule => rule.d?.length));
  assert(dropped.length === 0, `${bundle} has no native style for: ${dropped.join(' ')}`);
}
