import { runTool } from './support/runTool';

const REFUSED = [
  ["import { getExpoPushTokenAsync } from 'expo-notifications';", 'no network'],
  ["import { useState } from 'react';", 'pure rules'],
  ["import { newId } from '@/services/id.service';", 'restricted zone'],
  ["void fetch('/');", 'no network'],
  ['void new globalThis.WebSocket();', 'no network'],
  ['void new Date().getHours();', 'stale zone'],
  ['void [2, 1].toSorted();', 'Hermes lacks'],
  ['void Object.groupBy([1], String);', 'Hermes lacks'],
  ['void Map.groupBy([1], String);', 'Hermes lacks'],
  ['void Array.fromAsync([1]);', 'Hermes lacks'],
  ['void new Intl.Segmenter();', 'Hermes lacks'],
  ['void v.maxGraphemes(100);', 'Hermes lacks'],
  ['void Iterator.from([1]);', 'Hermes lacks'],
  ['void new Set([1]).values().map(String);', 'Hermes lacks'],
  ["{ const found = 'a'.matchAll(/a/g); found.toArray(); }", 'Hermes lacks'],
  ['Promise.resolve();', 'must be awaited'],
  ["try { JSON.parse(''); } catch { JSON.parse('1'); }", 'Keep the cause'],
];
const ALLOWED = [
  'void [...new Set([1]).values()].map(String);',
  'void Object.values({ a: 1 }).map(String);',
  'void [2, 1].slice().sort();',
  'void Promise.resolve();',
  "try { JSON.parse(''); } catch (cause) { throw new Error('Not JSON', { cause }); }",
];
const LINES = [...REFUSED.map(([line]) => line), ...ALLOWED];

let messages;
const reasons = (line) =>
  messages.filter((m) => m.line === LINES.indexOf(line) + 1).map((m) => m.message);

beforeAll(() => {
  // Rules that need types run only under the name of a file that exists.
  const args = ['--stdin', '--stdin-filename', 'src/lib/fold.ts', '--format', 'json'];
  const { stdout } = runTool('eslint/bin/eslint.js', args, { input: LINES.join('\n') });
  [{ messages }] = JSON.parse(stdout);
});

test.each(REFUSED)('lint refuses %s', (line, reason) => {
  expect(reasons(line).join()).toContain(reason);
});

test.each(ALLOWED)('lint allows %s', (line) => {
  expect(reasons(line)).toEqual([]);
});
