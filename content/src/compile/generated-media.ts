import { existsSync } from 'node:fs';
import path from 'node:path';
import { findClip, readClipStore } from '../audio/clip-store';
import { findSamplePage } from '../pages/page-files';
import { getVideoFileName, type VideoRequest } from '../video/video-file-name';
import { EMPTY_MEDIA_RESOLVER, type MediaResolver } from './media-resolver';

/** Resolves media to the generated files in `mediaDirectory` and the operator's in `serverMediaDirectory`. */
export function createMediaResolver(
  mediaDirectory: string,
  serverMediaDirectory = mediaDirectory,
): MediaResolver {
  const clipStore = readClipStore(mediaDirectory, serverMediaDirectory);
  const findVideoFile = (request: VideoRequest) => {
    const fileName = getVideoFileName(request);
    const hasFile = (directory: string) => existsSync(path.join(directory, 'videos', fileName));
    return [mediaDirectory, serverMediaDirectory].some(hasFile) ? `/media/videos/${fileName}` : undefined;
  };
  return {
    ...EMPTY_MEDIA_RESOLVER,
    findClip: (request) => findClip(clipStore, request),
    findSamplePage: (lesson) => findSamplePage(lesson, mediaDirectory),
    findVideoUrl(request) {
      // Until a video is generated with a new recording, the one with the synthetic voice plays.
      const generatedClips = request.slides.flatMap(
        ({ explain }) => findClip({ ...clipStore, recorded: new Map() }, { text: explain.speech }) ?? [],
      );
      return findVideoFile(request) ?? findVideoFile({ ...request, clips: generatedClips });
    },
  };
}
