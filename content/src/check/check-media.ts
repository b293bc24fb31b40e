import { statSync } from 'node:fs';
import path from 'node:path';
import { unescape } from 'node:querystring';
import { listMediaReferences } from '@sunbula/core';
import { compileLesson } from '../compile/compile-lesson';
import { createMediaResolver } from '../compile/generated-media';
import { listSpokenFields } from '../compile/speech-requests';
import type { FieldFinding, Finding } from '../finding';
import type { LessonFile } from '../lesson-file/lesson-schema';
import { locateFindings } from './locate-findings';

const MEDIA_URL_PREFIX = '/media/';

function describeMediaDefect(url: string, mediaDirectory: string): string | undefined {
  if (url === '' || /^https?:\/\//.test(url)) return undefined;
  const urlPath = path.posix.normalize(unescape(url.replace(/[?#].*/s, '')));
  if (!urlPath.startsWith(MEDIA_URL_PREFIX))
    return `"${url}" must start with ${MEDIA_URL_PREFIX} or be an http(s) URL`;
  const filePath = path.join(mediaDirectory, urlPath.slice(MEDIA_URL_PREFIX.length));
  try {
    const stats = statSync(filePath);
    return stats.isFile() && stats.size > 0 ? undefined : `missing media: ${url} is empty or a directory`;
  } catch {
    return `missing media: ${url} has no file at ${filePath}`;
  }
}

/** Checks every `/media/` URL of a lesson and its steps. It requests no http(s) URL. */
export function checkMediaFiles(
  { steps, ...lesson }: { steps: unknown[] },
  mediaDirectory: string,
): Omit<Finding, 'location'>[] {
  const checkReferences = (value: unknown): FieldFinding[] =>
    listMediaReferences(value).flatMap(({ field, url }) => {
      const message = describeMediaDefect(url.trim(), mediaDirectory);
      return message ? { field, message } : [];
    });
  return [
    ...checkReferences(lesson),
    ...steps.flatMap((step, index) =>
      checkReferences(step).map((finding) => ({ ...finding, stepNumber: index + 1 })),
    ),
  ];
}

/** Finds the pictures, clips, videos and sample pages that the lesson files need and that do not exist. */
export function checkGeneratedMedia(lessons: LessonFile[], mediaDirectory: string): Finding[] {
  const media = createMediaResolver(mediaDirectory);
  const formatMessage = (kind: string) => `missing media: run npm run content:generate-${kind}`;
  return lessons.flatMap((lesson) => {
    const compiledLesson = compileLesson(lesson, media);
    const findings = checkMediaFiles(compiledLesson, mediaDirectory);
    if (!compiledLesson.samplePage) findings.push({ field: 'page', message: formatMessage('pages') });
    for (const { request, ...position } of listSpokenFields(lesson)) {
      if (!media.findClip(request, position)) findings.push({ ...position, message: formatMessage('audio') });
    }
    for (const { kind, mediaUrl, order } of compiledLesson.steps) {
      if (kind === 'video' && !mediaUrl)
        findings.push({ stepNumber: order, field: kind, message: formatMessage(kind) });
    }
    return locateFindings(lesson, findings);
  });
}
