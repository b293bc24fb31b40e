import { listSpokenFields } from '../../compile/speech-requests';
import { ContentError } from '../../finding';
import type { LessonFile } from '../../lesson-file/lesson-schema';
import { type ClipManifest, getClipId, type SpeechRequest } from '../clip-manifest';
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
  if (!script) throw new ContentError(`No lesson or interface phrase file matches "${sourcePath}"`);
  if (matches.length > 1)
    throw new ContentError(
      `"${sourcePath}" matches several files:\n${matches.map(({ path }) => path).join('\n')}`,
    );
  return script;
}

export function findRequest(scripts: RecordingScript[], clipId: string): SpeechRequest {
  const line = scripts
    .flatMap(({ lines }) => lines)
    .find(({ request }) => getClipId(request) === clipId.trim().toLowerCase());
  if (!line)
    throw new ContentError(`No clip has the ID "${clipId}"; npm run content:recording-script lists the IDs`);
  return line.request;
}

export function formatRecordingScript({ path, lines }: RecordingScript, manifest: ClipManifest): string {
  const blocks = new Map<string, string>();
  for (const { label, request } of lines) {
    const clipId = getClipId(request);
    const status = manifest.get(clipId)?.source ?? 'missing';
    if (!blocks.has(clipId)) blocks.set(clipId, `${clipId}  ${label} (${status})\n${getSpokenText(request)}`);
  }
  return [path, ...blocks.values()].join('\n\n');
}
