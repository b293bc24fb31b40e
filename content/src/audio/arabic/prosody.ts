import { type Frame, FRAME_MS } from './hts-engine';
import type { Phone } from './hts-phones';
import { interpolateCurve } from './interpolate-curve';
import { isShortVowel, isVowel } from './phonemes';

export interface Segment extends Phone {
  frames: Frame[];
}

const PITCH_RATIO = 1.5;
const PAUSE_MS = 250;
const SYLLABLE_VOWEL_MS = { short: 160, long: 460 };
/** The model's ranges overlap: before a pause, كَتَبَ would sound like كَتَبَا. */
const SHORT_VOWEL_MS = { min: 55, max: 105 };
const MIN_LONG_VOWEL_MS = { medial: 140, final: 210 };
const TRANSITION_FRAME_COUNT = 8;
const FRICATIVE_TILT = [-0.7, 0.6, 0, -0.15];
const FADE_FRAME_COUNT = 9;
const SYLLABLE_FORMANT_CONTRAST = 1.15;

function resizeFrames(frames: Frame[], durationMs: number): Frame[] {
  const frameCount = Math.round(durationMs / FRAME_MS);
  return Array.from({ length: frameCount }).flatMap(
    (_, index) => frames[Math.floor(((index + 0.5) * frames.length) / frameCount)] ?? [],
  );
}

/** The first coefficient is the logarithm of the gain. */
function applyGain({ melCepstrum, pitchHz }: Frame, gain: number): Frame {
  return { pitchHz, melCepstrum: melCepstrum.with(0, (melCepstrum[0] ?? 0) + Math.log(gain)) };
}

/** Silences `frames` gradually from `startIndex`. */
function fadeFrames(frames: Frame[], startIndex: number): Frame[] {
  return frames.map((frame, index) =>
    applyGain(frame, interpolateCurve(index - startIndex, [-1, 1], [FADE_FRAME_COUNT - 1, 1e-4])),
  );
}

function getDurationMs({ phoneme, frames }: Segment, next: Segment | undefined, lengthScale: number): number {
  const predictedMs = frames.length * FRAME_MS;
  if (!phoneme) return PAUSE_MS;
  if (!isVowel(phoneme)) return lengthScale * predictedMs;
  if (isShortVowel(phoneme)) return Math.min(Math.max(predictedMs, SHORT_VOWEL_MS.min), SHORT_VOWEL_MS.max);
  return lengthScale * Math.max(predictedMs, MIN_LONG_VOWEL_MS[next?.phoneme ? 'medial' : 'final']);
}

/** Transposes to a woman's range, and keeps the final fall out of a man's. */
function transposePitch(pitchHz: number): number {
  const transposedHz = pitchHz * PITCH_RATIO;
  return Math.max(transposedHz, (transposedHz + 190) / 2);
}

/** Tilts the spectrum of ث, ذ, ظ and ف down, because their models hiss like س and ز. */
export function softenFricative(segment: Segment): Segment {
  if (!/^[θðf]/.test(segment.phoneme ?? '')) return segment;
  const frames = segment.frames.map(({ melCepstrum, pitchHz }) => ({
    pitchHz,
    melCepstrum: melCepstrum.map((value, order) => value + (FRICATIVE_TILT[order] ?? 0)),
  }));
  return { ...segment, frames };
}

/** `lengthScale` slows every sound but the short vowels, which would be heard as long. */
export function applySentenceProsody(segments: Segment[], lengthScale: number): Segment[] {
  return segments.map((segment, index) => {
    const next = segments[index + 1];
    const frames = resizeFrames(segment.frames, getDurationMs(segment, next, lengthScale)).map((frame) => ({
      ...frame,
      pitchHz: frame.pitchHz && transposePitch(frame.pitchHz),
    }));
    if (!segment.phoneme) return { ...segment, frames: fadeFrames(frames, 0) };
    return { ...segment, frames: next ? frames : fadeFrames(frames, frames.length - FADE_FRAME_COUNT) };
  });
}

/** Keeps the transition from the consonant, and sustains the vowel's centre for a fixed duration. */
function sustainVowel({ phoneme, frames }: Segment): Frame[] {
  const durationMs = SYLLABLE_VOWEL_MS[isShortVowel(phoneme) ? 'short' : 'long'];
  const centreFrames = frames.slice(
    TRANSITION_FRAME_COUNT,
    Math.max(TRANSITION_FRAME_COUNT + 1, 0.55 * frames.length),
  );
  const sustainedFrames = [
    ...frames.slice(0, TRANSITION_FRAME_COUNT),
    ...resizeFrames(centreFrames, durationMs - TRANSITION_FRAME_COUNT * FRAME_MS),
  ].map(({ melCepstrum }, index, { length }) => ({
    melCepstrum: melCepstrum.map((value, order) => (order > 4 ? value * SYLLABLE_FORMANT_CONTRAST : value)),
    pitchHz: interpolateCurve(index / length, [0, 215], [0.25, 220], [1, 190]),
  }));
  return fadeFrames(sustainedFrames, sustainedFrames.length - FADE_FRAME_COUNT);
}

export function applySyllableProsody(segments: Segment[]): Segment[] {
  return segments.map((segment) => ({
    ...segment,
    frames: isVowel(segment.phoneme)
      ? sustainVowel(segment)
      : segment.frames.map((frame, index) =>
          applyGain({ ...frame, pitchHz: frame.pitchHz && 205 }, interpolateCurve(index, [0, 0.05], [6, 1])),
        ),
  }));
}

/** The voice was trained on statements. This replaces the fall over the last two syllables with a rise. */
export function applyQuestionRise(segments: Segment[]): Segment[] {
  const [lastVowel, previousVowel = lastVowel] = segments.filter(({ phoneme }) => isVowel(phoneme)).reverse();
  if (!lastVowel || !previousVowel) return segments;
  const getOffset = (segment: Segment) =>
    segments.slice(0, segments.indexOf(segment)).reduce((total, { frames }) => total + frames.length, 0);
  const riseStart = getOffset(previousVowel);
  const lastVowelStart = getOffset(lastVowel);
  const riseEnd = lastVowelStart + lastVowel.frames.length;
  const startHz = previousVowel.frames.find(({ pitchHz }) => pitchHz)?.pitchHz ?? 210;
  return segments.map((segment) => {
    const offset = getOffset(segment);
    if (offset < riseStart) return segment;
    const frames = segment.frames.map((frame, index) => {
      const pitchHz = interpolateCurve(
        offset + index,
        [riseStart, startHz],
        [lastVowelStart, 230],
        [riseEnd, 310],
      );
      return frame.pitchHz || isVowel(segment.phoneme) ? { ...frame, pitchHz } : frame;
    });
    return { ...segment, frames };
  });
}
