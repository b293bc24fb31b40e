import { existsSync } from 'node:fs';
import path from 'node:path';
import { findClip, readClipManifest } from '../audio/clip-manifest';
import { getPageFileName, readPageManifest } from '../pages/page-manifest';
import { getVideoFileName } from '../video/video-file-name';
import { EMPTY_MEDIA_RESOLVER, type MediaResolver } from './media-resolver';

/** Resolves media to the files that the generators have written to `mediaDirectory`. */
export function createMediaResolver(mediaDirectory: string): MediaResolver {
  const clipManifest = readClipManifest(path.join(mediaDirectory, 'audio'));
  const pageManifest = readPageManifest(mediaDirectory);
  return {
    ...EMPTY_MEDIA_RESOLVER,
    findClip: (request) => findClip(clipManifest, request),
    findSamplePage: (lesson) => pageManifest.get(getPageFileName(lesson)),
    findVideoUrl(request) {
      const fileName = getVideoFileName(request);
      return existsSync(path.join(mediaDirectory, 'videos', fileName))
        ? `/media/videos/${fileName}`
        : undefined;
    },
  };
}
