/** Weights by name; the model receives the weighted sum of the named vectors. */
export type Blend = Record<string, number>;

export interface ModelToken {
  /** One of the model's symbols, or a blend of them for a sound that it lacks. */
  symbol: string | Blend;
  /** Multiplies the predicted duration. */
  lengthScale?: number;
  /** The index in the utterance; absent for spaces and punctuation. */
  wordIndex?: number;
  /** A constriction that is applied to the waveform. */
  articulation?: 'ħ' | 'ʕ' | 'ʔ';
}

export interface Voice {
  styles: Blend;
  speed: number;
}

export interface ModelOutput {
  samples: Float32Array;
  /** The sample index at which each token ends. */
  tokenEnds: number[];
}

export type RunSpeechModel = (tokens: ModelToken[], voice: Voice) => Promise<ModelOutput>;
