import { existsSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { compileLesson } from '../compile/compile-lesson';
import { EMPTY_MEDIA_RESOLVER } from '../compile/media-resolver';
import type { LessonFile } from '../lesson-file/lesson-schema';
import {
  listUnusedPaths,
  writeOutputFile,
  type GenerationOptions,
  type GenerationSummary,
} from '../rendering/output-directory';
import type { ImageFile } from './image-file';

/** Three pixels per point of a picture's width on a phone. */
const MAX_BITMAP_SIZE = 1080;

function collectImageFiles(lessons: LessonFile[]): Map<string, ImageFile> {
  const files = new Map<string, ImageFile>();
  const getImageUrl = (file: ImageFile) => {
    files.set(file.fileName, file);
    return EMPTY_MEDIA_RESOLVER.getImageUrl(file);
  };
  for (const lesson of lessons) compileLesson(lesson, { ...EMPTY_MEDIA_RESOLVER, getImageUrl });
  return files;
}

/** The result is upright and has no metadata, such as a photograph's location. */
function convertBitmap(content: Buffer): Promise<Buffer> {
  return sharp(content)
    .autoOrient()
    .resize(MAX_BITMAP_SIZE, MAX_BITMAP_SIZE, { fit: 'inside', withoutEnlargement: true })
    .webp({ quality: 75 })
    .toBuffer();
}

export async function generateImages(
  lessons: LessonFile[],
  mediaDirectory: string,
  { isPartial }: GenerationOptions = {},
): Promise<GenerationSummary> {
  const outputDirectory = path.join(mediaDirectory, 'images');
  const files = collectImageFiles(lessons);
  const missingFiles = [...files.values()].filter(
    ({ fileName }) => !existsSync(path.join(outputDirectory, fileName)),
  );
  for (const { fileName, readContent } of missingFiles) {
    const content = readContent();
    writeOutputFile(
      path.join(outputDirectory, fileName),
      typeof content === 'string' ? content : await convertBitmap(content),
    );
  }
  return {
    generatedCount: missingFiles.length,
    unchangedCount: files.size - missingFiles.length,
    unusedPaths: isPartial ? [] : listUnusedPaths(outputDirectory, files.keys()),
  };
}
