import { basename, dirname, parse } from 'node:path';
import { CommandError } from '@sunbula/runtime';
import { listSpokenFields } from '../../compile/speech-requests';
import type { LessonFile } from '../../lesson-file/lesson-schema';
import { getClipId, type SpeechRequest } from '../clip';
import type { ClipStore } from '../clip-store';
import type { InterfaceArea } from '../interface-clips';
import { getSpokenText } from '../speech-plan';

export interface RecordingScript {
  /** The source file, relative to the repository. */
  path: string;
  lines: { label: string; request: SpeechRequest }[];
}

export function listRecordingScripts(lessons: LessonFile[], areas: InterfaceArea[]): RecordingScript[] {
  return [
    ...lessons.map((lesson) => ({
      path: `content/lessons/${lesson.path}`,
      lines: listSpokenFields(lesson).map(({ stepNumber, field, request }) => ({
        label: `step ${stepNumber}, ${field}`,
        request,
      })),
    })),
    ...areas.map(({ name, phrases }) => ({
      path: `content/interface-phrases/${name}.yaml`,
      lines: phrases.map(({ key, request }) => ({ label: key, request })),
    })),
  ];
}

/** `sourcePath` is an absolute path or any unique ending of one, with or without the extension. */
export function findRecordingScript(scripts: RecordingScript[], sourcePath: string): RecordingScript {
  const query = sourcePath
    .trim()
    .replaceAll('\\', '/')
    .replace(/^(\.?\/)?/, '/')
    .replace(/(\.yaml)?$/, '.yaml');
  const matches = scripts.filter(({ path }) => `/${path}`.endsWith(query) || query.endsWith(`/${path}`));
  const [script] = matches;
  if (!script) throw new CommandError(`No lesson or interface phrase file matches "${sourcePath}"`);
  if (matches.length > 1)
    throw new CommandError(
      `"${sourcePath}" matches several files:\n${matches.map(({ path }) => path).join('\n')}`,
    );
  return script;
}

/**
 * Returns a function that finds a request by a name or file path that contains its clip ID or is its
 * phrase key. A key that several phrase files share needs a directory with the phrase file's name.
 */
export function createRequestFinder(scripts: RecordingScript[]): (name: string) => SpeechRequest {
  const lines = scripts.flatMap(({ path, lines }) =>
    lines.map((line) => ({ ...line, area: parse(path).name })),
  );
  const requestsById = new Map(lines.map(({ request }) => [getClipId(request), request]));
  return (name) => {
    const key = parse(name).name.trim().toLowerCase();
    const requestById = requestsById.get(/[0-9a-f]{12}/.exec(key)?.[0] ?? '');
    if (requestById) return requestById;
    const matches = lines.filter(({ label }) => label.toLowerCase() === key);
    const directoryName = basename(dirname(name)).toLowerCase();
    const line =
      matches.length > 1 ? matches.find(({ area }) => area.toLowerCase() === directoryName) : matches[0];
    if (line) return line.request;
    throw new CommandError(
      matches.length > 1
        ? `"${key}" is ambiguous; use ${matches.map(({ area, label }) => `${area}/${label}`).join(' or ')}`
        : `No clip has the ID or key "${key}"; npm run content:recording-script lists them`,
    );
  };
}

export function formatRecordingScript({ path, lines }: RecordingScript, store: ClipStore): string {
  const blocks = new Map<string, string>();
  for (const { label, request } of lines) {
    const clipId = getClipId(request);
    const status =
      (['recorded', 'generated'] as const).find((source) => store[source].has(clipId)) ?? 'missing';
    if (!blocks.has(clipId)) blocks.set(clipId, `${clipId}  ${label} (${status})\n${getSpokenText(request)}`);
  }
  return [path, ...blocks.values()].join('\n\n');
}
