import { expect, it } from 'vitest';
import { getClipId } from '../clip-manifest';
import { findRecordingScript, findRequest, formatRecordingScript } from './recording-script';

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
  expect(() => findRequest(scripts, '123')).toThrow(/No clip has the ID "123"/);
});

it('prints each clip once, under the ID that the import accepts', () => {
  const clipId = getClipId(request);
  expect(formatRecordingScript(scripts[0], new Map())).toBe(
    `${scripts[0].path}\n\n${clipId}  step 1, listen (missing)\nHello, Lina.\nHi!`,
  );
  expect(findRequest(scripts, clipId.toUpperCase())).toBe(request);
});
