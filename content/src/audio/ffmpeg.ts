import { readFileSync } from 'node:fs';
import path from 'node:path';
import { runProgram } from './run-program';
import { SAMPLE_RATE, toFloatArray } from './samples';
import { runInTemporaryDirectory } from './temporary-directory';

const RAW_FORMAT = `-f f32le -ac 1 -ar ${SAMPLE_RATE}`.split(' ');
// At 16 kbit/s, the default cutoff removes most of an /s/, and slower levels measured as less intelligible.
const MP3_FORMAT =
  '-af alimiter=limit=0.89:attack=2:level=false -c:a libmp3lame -compression_level 7 -cutoff 6500 -id3v2_version 0 -bitexact'.split(
    ' ',
  );

/** Encodes at a constant bit rate, because browsers seek by byte offset. */
export function encodeMp3(samples: Float32Array, bitRateKbps: number): Uint8Array {
  // ffmpeg writes the header that declares the encoder delay only to a seekable output.
  return runInTemporaryDirectory((directory) => {
    const outputPath = path.join(directory, 'clip.mp3');
    const outputOptions = [...MP3_FORMAT, '-b:a', `${bitRateKbps}k`, outputPath];
    runProgram('ffmpeg', ['-v', 'error', ...RAW_FORMAT, '-i', '-', ...outputOptions], samples);
    return readFileSync(outputPath);
  });
}

/** Decodes at most `maxDurationMs` of any audio file that ffmpeg reads, without rumble below the voice. */
export function decodeAudioFile(filePath: string, maxDurationMs: number): Float32Array {
  const inputOptions = ['-v', 'error', '-i', path.resolve(filePath)];
  const outputOptions = ['-t', `${maxDurationMs}ms`, '-af', 'highpass=70', ...RAW_FORMAT, '-'];
  return toFloatArray(runProgram('ffmpeg', [...inputOptions, ...outputOptions]));
}
