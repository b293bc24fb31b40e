import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { runProgram } from '../audio/run-program';
import { SLIDE_PADDING_MS } from './slide-frames';

export interface TimedFile {
  filePath: string;
  durationMs: number;
}

const FRAME_RATE = 10;
/** Three pixels per point of the player on a phone. */
const OUTPUT_WIDTH = 960;

function buildFilterGraph(clips: TimedFile[]): string {
  const { before, after } = SLIDE_PADDING_MS;
  const paddedClips = clips.map(({ durationMs }, index) => {
    const seconds = (before + durationMs + after) / 1000;
    return `[${index + 1}:a]adelay=${before}:all=1,apad=whole_dur=${seconds},atrim=duration=${seconds}[clip${index}]`;
  });
  return [
    `[0:v]scale=${OUTPUT_WIDTH}:-2,format=yuv420p,fps=${FRAME_RATE}[video]`,
    ...paddedClips,
    `${clips.map((_, index) => `[clip${index}]`).join('')}concat=n=${clips.length}:v=0:a=1[audio]`,
  ].join(';');
}

/** Encodes still frames, which are files in `workingDirectory`, and narration clips as an MP4 file. */
export async function encodeVideo(
  frames: TimedFile[],
  clips: TimedFile[],
  workingDirectory: string,
): Promise<Buffer> {
  const listPath = path.join(workingDirectory, 'frames.txt');
  const outputPath = path.join(workingDirectory, 'video.mp4');
  // The concat demuxer ignores the duration of its last entry, so the last frame is listed twice.
  const entries = [...frames, ...frames.slice(-1).map((frame) => ({ ...frame, durationMs: 1 }))];
  await writeFile(
    listPath,
    entries
      .map(({ filePath, durationMs }) => `file ${path.basename(filePath)}\nduration ${durationMs / 1000}\n`)
      .join(''),
  );
  const durationMs = frames.reduce((sum, frame) => sum + frame.durationMs, 0);
  const ffmpegArguments = [
    ['-loglevel', 'error', '-f', 'concat', '-i', listPath],
    ...clips.map(({ filePath }) => ['-i', filePath]),
    ['-filter_complex', buildFilterGraph(clips), '-map', '[video]', '-map', '[audio]'],
    ['-c:v', 'libx264', '-profile:v', 'main', '-preset', 'faster', '-crf', '30', '-colorspace', 'smpte170m'],
    ['-c:a', 'aac', '-b:a', '32k', '-ac', '1'],
    ['-t', String(durationMs / 1000), '-movflags', '+faststart', outputPath],
  ].flat();
  runProgram('ffmpeg', ffmpegArguments);
  return readFile(outputPath);
}
