import { copyFileSync, mkdirSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { CommandError } from '@sunbula/runtime';
import { z } from 'zod';
import { readYamlFile } from '../lesson-file/read-yaml-file';
import type { SpeechRequest } from './clip';
import type { ClipIndex } from './clip-files';
import { findCurrentFile } from './clip-store';

export interface InterfaceArea {
  name: string;
  phrases: { key: string; request: SpeechRequest }[];
}

export const PHRASE_DIRECTORY = fileURLToPath(new URL('../../interface-phrases', import.meta.url));
export const BUNDLED_AUDIO_DIRECTORY = fileURLToPath(
  new URL('../../../mobile/assets/audio', import.meta.url),
);

const identifierSchema = z.string().regex(/^[a-z]\w*$/, 'a name must be a camelCase identifier');
const phrasesSchema = z.record(identifierSchema, z.string().trim().min(1));

function readInterfaceArea(filePath: string): InterfaceArea {
  try {
    const phrases = Object.entries(phrasesSchema.parse(readYamlFile(filePath)));
    return {
      name: identifierSchema.parse(path.parse(filePath).name),
      phrases: phrases.map(([key, text]) => ({ key, request: { text } })),
    };
  } catch (error) {
    if (!(error instanceof Error)) throw error;
    throw new CommandError(
      `${filePath}: ${error instanceof z.ZodError ? z.prettifyError(error) : error.message}`,
    );
  }
}

export function readInterfaceAreas(phraseDirectory = PHRASE_DIRECTORY): InterfaceArea[] {
  return readdirSync(phraseDirectory)
    .filter((fileName) => /^[^.].*\.yaml$/.test(fileName))
    .sort()
    .map((fileName) => readInterfaceArea(path.join(phraseDirectory, fileName)));
}

function formatIndexModule(areaName: string, keys: string[]): string {
  return [
    `// Generated from content/interface-phrases/${areaName}.yaml by npm run content:generate-audio.`,
    "import { registerPhraseClips } from '@/lib/audio/phrase-keys';",
    // The suffix allows a key that is a reserved word, such as `continue`.
    ...keys.map((key) => `import ${key}Clip from './${key}.mp3';`),
    '',
    `export const ${areaName}Clips = registerPhraseClips('${areaName}', {`,
    ...keys.map((key) => `  ${key}: ${key}Clip,`),
    '});\n',
  ].join('\n');
}

/** Replaces the area's directory in the app with copies of its generated clips and their index module. */
export function bundleInterfaceArea(
  index: ClipIndex,
  { name, phrases }: InterfaceArea,
  outputDirectory = BUNDLED_AUDIO_DIRECTORY,
): void {
  const areaDirectory = path.join(outputDirectory, name);
  rmSync(areaDirectory, { recursive: true, force: true });
  mkdirSync(areaDirectory, { recursive: true });
  const keys: string[] = [];
  for (const { key, request } of phrases) {
    const file = findCurrentFile(index, request);
    if (!file) continue;
    copyFileSync(file.filePath, path.join(areaDirectory, `${key}.mp3`));
    keys.push(key);
  }
  writeFileSync(path.join(areaDirectory, 'index.ts'), formatIndexModule(name, keys));
}
