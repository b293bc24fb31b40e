import { readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import fc from 'fast-check';
import { beforeEach, describe, expect, it } from 'vitest';
import { createTemporaryDirectory } from '../../../test/support/lesson-files';
import { createToneVoices } from '../../../test/support/speech';
import { getClipId } from './clip';
import { readClipIndex, readClipTiming, writeClipFile } from './clip-files';
import { findClip, readClipStore } from './clip-store';
import { decodeAudioFile } from './ffmpeg';
import { generateClip, listPendingRequests, listUnusedFiles } from './generate-clips';
import { bundleInterfaceArea, readInterfaceAreas } from './interface-clips';
import { toMilliseconds } from './samples';
import { createVoices } from './voices';

const outdatedVoices = createToneVoices({ wordMs: 500 });
const currentVoices = { en: { ...createToneVoices().en, describeInput: createVoices({}).en.describeInput } };
const [hello, goodbye] = [{ text: 'Hello' }, { text: 'Goodbye' }];
let mediaDirectory;
const readIndex = () => readClipIndex(mediaDirectory, 'generated');

beforeEach(() => {
  mediaDirectory = createTemporaryDirectory();
});

describe('getClipId', () => {
  it('ignores whitespace and mark order, but not vowels or token boundaries', () => {
    expect(getClipId({ text: ' رَب\u0651\u064E  a\n' })).toBe(getClipId({ text: 'رَب\u064E\u0651 a' }));
    expect(getClipId({ text: 'رَ' })).not.toBe(getClipId({ text: 'رُ' }));
    expect(getClipId({ sentences: [['a b']] })).not.toBe(getClipId({ sentences: [['a', 'b']] }));
  });
});

describe('generation', () => {
  it('writes one playable file per clip, with a range for each token, and resumes from the files', async () => {
    const request = { text: 'Hello 🍎 Lina' };
    expect(listPendingRequests(readIndex(), [request, goodbye, request])).toEqual([request, goodbye]);
    await generateClip(mediaDirectory, request, currentVoices);
    expect(listPendingRequests(readIndex(), [request, goodbye])).toEqual([goodbye]);

    const { durationMs, words } = findClip(readClipStore(mediaDirectory), request);
    expect(words.map(({ startMs, endMs }) => `${startMs}-${endMs}`)).toEqual([
      '60-360',
      '360-360',
      '360-660',
    ]);
    const [{ filePath }] = readIndex().get(getClipId(request));
    expect(toMilliseconds(decodeAudioFile(filePath, 5000).length)).toBe(durationMs);
    rmSync(filePath);
    expect(listPendingRequests(readIndex(), [request])).toEqual([request]);
  });

  it('plays an outdated clip until the current one exists, and then lists it as unused', async () => {
    for (const request of [hello, goodbye]) await generateClip(mediaDirectory, request, outdatedVoices);
    writeFileSync(path.join(mediaDirectory, 'audio', 'own.mp3'), '');
    const outdatedFiles = [...readIndex().values()].flat();
    expect(listPendingRequests(readIndex(), [hello])).toEqual([hello]);
    expect(findClip(readClipStore(mediaDirectory), hello).durationMs).toBe(620);

    await generateClip(mediaDirectory, hello, currentVoices);
    expect(findClip(readClipStore(mediaDirectory), hello).durationMs).toBe(420);
    expect(outdatedFiles).toHaveLength(2);
    expect(listUnusedFiles(readIndex(), [hello])).toEqual(outdatedFiles);
  });

  it('reads any timing back from the tag', () => {
    const range = { startMs: fc.nat(300_000), endMs: fc.nat(300_000) };
    const sentence = fc.record(
      { ...range, words: fc.array(fc.record(range), { minLength: 1, maxLength: 40 }) },
      { requiredKeys: ['startMs', 'endMs'] },
    );
    const property = fc.property(
      fc.record({ durationMs: fc.nat(), sentences: fc.array(sentence) }),
      (timing) => {
        const clipId = getClipId({ text: JSON.stringify(timing) });
        const mp3Bytes = Buffer.from('audio');
        writeClipFile(mediaDirectory, { source: 'generated', clipId, version: '000000', mp3Bytes, timing });
        expect(readClipTiming(readIndex().get(clipId)[0])).toEqual(timing);
      },
    );
    fc.assert(property, { seed: 1, numRuns: 30 });
  });
});

describe('interface clips', () => {
  const writePhrases = (yaml) => writeFileSync(path.join(mediaDirectory, 'menu.yaml'), yaml);

  it('bundles the current phrases with an index module', async () => {
    await generateClip(mediaDirectory, hello, currentVoices);
    for (const yaml of ['removed: Hello', 'continue: Hello']) {
      writePhrases(yaml);
      bundleInterfaceArea(readIndex(), readInterfaceAreas(mediaDirectory)[0], mediaDirectory);
    }
    const areaDirectory = path.join(mediaDirectory, 'menu');
    expect(readdirSync(areaDirectory).sort()).toEqual(['continue.mp3', 'index.ts']);
    expect(readFileSync(path.join(areaDirectory, 'index.ts'), 'utf8')).toContain(
      "menuClips = registerPhraseClips('menu', {\n  continue: continueClip,",
    );
  });

  it.each(['../escape: Hello', 'empty: ""', 'open: [', '- Hello'])(
    'names the file that contains %j',
    (yaml) => {
      writePhrases(yaml);
      expect(() => readInterfaceAreas(mediaDirectory)).toThrow(/menu\.yaml/);
    },
  );
});
