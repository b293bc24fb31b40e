import type { Language, Utterance } from './speech-plan';

export interface SampleRange {
  start: number;
  end: number;
}

export interface SpokenUtterance {
  samples: Float32Array;
  /** One range per word of the utterance. */
  wordRanges: SampleRange[];
}

/** The adapter of one speech engine. */
export interface Voice {
  /** A JSON value that changes whenever the utterance would sound different. It must need no model. */
  describeInput(utterance: Utterance): unknown;
  speakUtterance(utterance: Utterance): Promise<SpokenUtterance>;
}

export type Voices = Record<Language, Voice>;
