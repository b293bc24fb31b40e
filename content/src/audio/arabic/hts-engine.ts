import { readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { CommandError } from '@sunbula/runtime';
import { computeHash } from '../../hash';
import { runProgram } from '../run-program';
import { toFloatArray } from '../samples';
import { runInTemporaryDirectory } from '../temporary-directory';

export interface Frame {
  melCepstrum: Float32Array;
  /** Absent in an unvoiced frame. */
  pitchHz?: number;
}

/** Returns the frames of each full-context label. */
export type PredictFrames = (labels: string[]) => Frame[][];

export const FRAME_MS = 5;
export const COEFFICIENT_COUNT = 35;
export const TRAINING_SAMPLE_RATE = 48_000;
const SPEED = 0.95;
const VOICING_THRESHOLD = 0.75;
/** Sharpens the formants, which the statistical model smooths. */
const SPECTRAL_VARIANCE_WEIGHT = 1.15;
/** Label times are in units of 100 ns. */
const TICKS_PER_SAMPLE = 1e7 / TRAINING_SAMPLE_RATE;
const VOICE_FILE_NAME = 'ara_norm_ziad_hts.htsvoice';
const VOICE_FILE_HASH = 'b9fb096ffc93';
// The engine always renders a waveform. It is not used, so each frame gets only one sample.
const ENGINE_OPTIONS = [
  '-p',
  '1',
  '-r',
  String(SPEED),
  '-jm',
  String(SPECTRAL_VARIANCE_WEIGHT),
  '-u',
  String(VOICING_THRESHOLD),
];

function verifyVoiceFile(voicePath: string | undefined): string {
  const isFile = voicePath && statSync(voicePath, { throwIfNoEntry: false })?.isFile();
  if (!isFile || computeHash(readFileSync(voicePath)) !== VOICE_FILE_HASH) {
    throw new CommandError(
      `ARABIC_VOICE_PATH or --arabic-voice must be the path of ${VOICE_FILE_NAME} (SHA-256 ${VOICE_FILE_HASH}…); docs/voices.md says where to get it`,
    );
  }
  return path.resolve(voicePath);
}

/** Verifies the voice file on the first call, so a run without Arabic text needs none. */
export function createHtsEngine(voicePath: string | undefined): PredictFrames {
  let verifiedPath: string | undefined;
  return (labels) =>
    runInTemporaryDirectory((directory) => {
      const getPath = (fileName: string) => path.join(directory, fileName);
      writeFileSync(getPath('labels'), `${labels.join('\n')}\n`);
      runProgram('hts_engine', [
        ...['-m', (verifiedPath ??= verifyVoiceFile(voicePath)), ...ENGINE_OPTIONS],
        ...['-od', getPath('durations'), '-om', getPath('spectrum'), '-of', getPath('pitch')],
        getPath('labels'),
      ]);
      const spectrum = toFloatArray(readFileSync(getPath('spectrum')));
      const frames = Array.from(toFloatArray(readFileSync(getPath('pitch'))), (logPitch, index) => ({
        melCepstrum: spectrum.subarray(index * COEFFICIENT_COUNT, (index + 1) * COEFFICIENT_COUNT),
        pitchHz: logPitch > 0 ? Math.exp(logPitch) : undefined,
      }));
      const durationLines = readFileSync(getPath('durations'), 'utf8').trim().split('\n');
      return durationLines.map((line) =>
        frames.slice(...line.split(' ', 2).map((ticks) => Math.round(Number(ticks) / TICKS_PER_SAMPLE))),
      );
    });
}
