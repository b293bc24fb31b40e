import { expect, it } from 'vitest';
import { getClipId } from '../clip';
import { createRequestFinder, findRecordingScript, formatRecordingScript } from './recording-script';

const request = { sentences: [['Hello,', 'Lina.'], ['Hi!']] };
const scripts = [1, 2].map((grade) => ({
  path: `content/lessons/english/grade-${grade}/hello.yaml`,
  lines: [1, 2].map((stepNumber) => ({ label: `step ${stepNumber}, listen`, request })),
}));

it.each([
  'grade-2/hello',
  './content/lessons/english/grade-2/hello.yaml',
  'C:\\sunbula\\content\\lessons\\english\\grade-2\\hello.yaml',
])('finds a script by the path %s', (sourcePath) => {
  expect(findRecordingScript(scripts, sourcePath)).toBe(scripts[1]);
});

it('reports an ambiguous path, an unknown path and an unknown clip ID', () => {
  expect(() => findRecordingScript(scripts, 'hello')).toThrow(/several files/);
  expect(() => findRecordingScript(scripts, 'ello')).toThrow(/No lesson/);
  expect(() => createRequestFinder(scripts)('123')).toThrow(/No clip has the ID or key "123"/);
});

it('prints each clip once, under the ID that the import accepts', () => {
  const clipId = getClipId(request);
  expect(formatRecordingScript(scripts[0], { generated: new Map(), recorded: new Map() })).toBe(
    `${scripts[0].path}\n\n${clipId}  step 1, listen (missing)\nHello, Lina.\nHi!`,
  );
  expect(createRequestFinder(scripts)(clipId.toUpperCase())).toBe(request);
});

it('finds a phrase by its key, and needs a directory only for a key that two files share', () => {
  const findRequest = createRequestFinder(
    ['games', 'player'].map((area) => ({
      path: `content/interface-phrases/${area}.yaml`,
      lines: ['locked', `${area}Title`].map((label) => ({ label, request: { text: `${area} ${label}` } })),
    })),
  );
  expect(findRequest('/voice/GamesTitle.M4A')).toEqual({ text: 'games gamesTitle' });
  expect(findRequest('/voice/player/locked.m4a')).toEqual({ text: 'player locked' });
  expect(() => findRequest('/voice/locked.m4a')).toThrow('games/locked or player/locked');
});
