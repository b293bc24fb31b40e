import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { runProgram } from './run-program';
import { SAMPLE_RATE } from './samples';

export type EncodeAudio = (samples: Float32Array) => Uint8Array;

const RAW_FORMAT = `-f f32le -ac 1 -ar ${SAMPLE_RATE}`.split(' ');
// Browsers seek by byte offset, which is exact only at a constant bit rate.
const MP3_FORMAT =
  '-af alimiter=limit=0.89:attack=2:level=false -c:a libmp3lame -b:a 32k -id3v2_version 0 -bitexact'.split(
    ' ',
  );

export function encodeMp3(samples: Float32Array): Uint8Array {
  // ffmpeg writes the header that declares the encoder delay only to a seekable output.
  const directory = mkdtempSync(path.join(tmpdir(), 'sunbula-audio-'));
  try {
    const outputPath = path.join(directory, 'clip.mp3');
    runProgram('ffmpeg', ['-v', 'error', ...RAW_FORMAT, '-i', '-', ...MP3_FORMAT, outputPath], samples);
    return readFileSync(outputPath);
  } finally {
    rmSync(directory, { recursive: true });
  }
}

/** Decodes at most `maxDurationMs` of any audio file that ffmpeg reads, without rumble below the voice. */
export function decodeAudioFile(filePath: string, maxDurationMs: number): Float32Array {
  const inputOptions = ['-v', 'error', '-i', path.resolve(filePath)];
  const outputOptions = ['-t', `${maxDurationMs}ms`, '-af', 'highpass=70', ...RAW_FORMAT, '-'];
  return new Float32Array(new Uint8Array(runProgram('ffmpeg', [...inputOptions, ...outputOptions])).buffer);
}
