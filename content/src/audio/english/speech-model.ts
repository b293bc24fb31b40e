export interface ModelToken {
  symbol: string;
  /** Multiplies the predicted duration. */
  lengthScale?: number;
  /** The index in the utterance; absent for spaces and punctuation. */
  wordIndex?: number;
}

export interface ModelOutput {
  samples: Float32Array;
  /** The sample index at which each token ends. */
  tokenEnds: number[];
}

export type RunSpeechModel = (tokens: ModelToken[]) => Promise<ModelOutput>;
