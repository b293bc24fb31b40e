import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { beforeEach, describe, expect, it } from 'vitest';
import { findClip, getClipId, readClipManifest } from './clip-manifest';
import { pruneClips } from './clip-store';
import { generateClip, listPendingRequests } from './generate-clips';
import { bundleInterfaceArea, readInterfaceAreas } from './interface-clips';
import { importRecording, MAX_RECORDING_MS } from './recording/import-recording';
import { toSampleCount } from './samples';

const createTone = (durationMs) =>
  new Float32Array(toSampleCount(durationMs)).map((_, index) => Math.sin(index / 9));
const dependencies = {
  synthesizeSpeech: async ({ text }) => ({ samples: createTone(100 * text.length), words: [] }),
  encodeAudio: (samples) => Buffer.from(`${samples.length} samples`),
};
const [hello, goodbye] = [{ text: 'Hello' }, { text: 'Goodbye' }];
let store;

beforeEach(() => {
  store = { audioDirectory: mkdtempSync(path.join(tmpdir(), 'sunbula-clips-')), manifest: new Map() };
  return () => rmSync(store.audioDirectory, { recursive: true });
});

describe('getClipId', () => {
  it('ignores whitespace and mark order, but not vowels or token boundaries', () => {
    expect(getClipId({ text: ' رَب\u0651\u064E  a\n' })).toBe(getClipId({ text: 'رَب\u064E\u0651 a' }));
    expect(getClipId({ text: 'رَ' })).not.toBe(getClipId({ text: 'رُ' }));
    expect(getClipId({ sentences: [['a b']] })).not.toBe(getClipId({ sentences: [['a', 'b']] }));
  });
});

describe('generation', () => {
  it('resumes from the manifest on disk', async () => {
    expect(listPendingRequests(store, [hello, goodbye, hello])).toEqual([hello, goodbye]);
    await generateClip(store, hello, dependencies);
    const manifest = readClipManifest(store.audioDirectory);
    expect(listPendingRequests({ ...store, manifest }, [hello, goodbye])).toEqual([goodbye]);
    expect(findClip(manifest, hello)).toEqual({
      url: expect.stringMatching(/^\/media\/audio\/\w+\.mp3$/),
      durationMs: 500,
    });
    expect(findClip(manifest, goodbye)).toBeUndefined();
  });

  it('regenerates a clip whose file is missing or whose inputs changed', async () => {
    for (const request of [hello, goodbye]) await generateClip(store, request, dependencies);
    rmSync(path.join(store.audioDirectory, store.manifest.get(getClipId(hello)).fileName));
    store.manifest.get(getClipId(goodbye)).inputHash = 'outdated';
    expect(listPendingRequests(store, [hello, goodbye])).toEqual([hello, goodbye]);
  });

  it('prunes unused generated clips and keeps recordings and foreign files', async () => {
    for (const request of [hello, goodbye]) await generateClip(store, request, dependencies);
    await importRecording(store, { text: 'Unused' }, createTone(900), dependencies);
    writeFileSync(path.join(store.audioDirectory, 'recitation.mp3'), '');
    expect(pruneClips(store, new Set([getClipId(hello)]))).toBe(1);
    const entries = [...readClipManifest(store.audioDirectory).values()];
    expect(entries.map(({ durationMs }) => durationMs).sort()).toEqual([500, 900]);
    expect(readdirSync(store.audioDirectory).sort()).toEqual([
      ...entries.map(({ fileName }) => fileName).sort(),
      'manifest.json',
      'recitation.mp3',
    ]);
  });
});

describe('importRecording', () => {
  it('replaces a clip under a new URL, and generation leaves it alone', async () => {
    await generateClip(store, hello, dependencies);
    const generatedUrl = findClip(store.manifest, hello).url;
    await importRecording(store, hello, createTone(900), dependencies);
    expect(findClip(store.manifest, hello).url).not.toBe(generatedUrl);
    expect(listPendingRequests(store, [hello])).toEqual([]);
  });

  it.each([
    ['an empty', 0, /audible speech/],
    ['a silent', 1000, /audible speech/],
    ['an overlong', MAX_RECORDING_MS, /shorter than 300 s/],
  ])('rejects %s recording and keeps the clip', async (_, durationMs, message) => {
    await generateClip(store, hello, dependencies);
    const samples = new Float32Array(toSampleCount(durationMs));
    await expect(importRecording(store, hello, samples, dependencies)).rejects.toThrow(message);
    expect(findClip(store.manifest, hello).durationMs).toBe(500);
  });
});

describe('interface clips', () => {
  const writePhrases = (yaml) => writeFileSync(path.join(store.audioDirectory, 'menu.yaml'), yaml);

  it('bundles the current phrases with an index module', async () => {
    await generateClip(store, hello, dependencies);
    for (const yaml of ['removed: Hello', 'continue: Hello']) {
      writePhrases(yaml);
      bundleInterfaceArea(store, readInterfaceAreas(store.audioDirectory)[0], store.audioDirectory);
    }
    const areaDirectory = path.join(store.audioDirectory, 'menu');
    expect(readdirSync(areaDirectory).sort()).toEqual(['continue.mp3', 'index.ts']);
    expect(readFileSync(path.join(areaDirectory, 'index.ts'), 'utf8')).toContain(
      'menuClips = {\n  continue: continueClip,',
    );
  });

  it.each(['../escape: Hello', 'empty: ""', 'open: [', '- Hello'])(
    'names the file that contains %j',
    (yaml) => {
      writePhrases(yaml);
      expect(() => readInterfaceAreas(store.audioDirectory)).toThrow(/menu\.yaml/);
    },
  );
});
