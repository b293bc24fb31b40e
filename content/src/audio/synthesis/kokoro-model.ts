import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { downloadFileToCacheDir } from '@huggingface/hub';
import onnxRuntime from 'onnxruntime-node';
import { z } from 'zod';
import { ContentError } from '../../finding';
import { DURATION_OUTPUT_NAME, extendKokoroGraph } from './kokoro-graph';
import type { Blend, ModelToken, RunSpeechModel } from './speech-model';

export interface KokoroOptions {
  /** A local copy of the model repository; the default downloads to the Hugging Face cache. */
  modelDirectory?: string;
  threadCount?: number;
}

const { InferenceSession, Tensor } = onnxRuntime;
const MODEL_REPOSITORY = 'onnx-community/Kokoro-82M-v1.0-ONNX';
const VOCABULARY_SIZE = 178;
const STYLE_SIZE = 256;
const MAX_TOKEN_COUNT = 509;
const SAMPLES_PER_FRAME = 600;
const PADDING_TOKEN: ModelToken = { symbol: '$' };
const tokenizerSchema = z.object({ model: z.object({ vocab: z.record(z.string(), z.int()) }) });

async function readModelFile(fileName: string, modelDirectory?: string): Promise<Buffer> {
  const filePath = modelDirectory
    ? path.join(modelDirectory, fileName)
    : await downloadFileToCacheDir({ repo: MODEL_REPOSITORY, path: fileName }).catch((error: unknown) => {
        throw new ContentError(`Cannot download ${MODEL_REPOSITORY}/${fileName}: ${String(error)}`);
      });
  if (!existsSync(filePath)) throw new ContentError(`The model file ${filePath} does not exist`);
  return readFileSync(filePath);
}

async function loadModel({ modelDirectory, threadCount = 0 }: KokoroOptions) {
  const tokenizer = tokenizerSchema.parse(
    JSON.parse(String(await readModelFile('tokenizer.json', modelDirectory))),
  );
  const modelBytes = extendKokoroGraph(await readModelFile('onnx/model.onnx', modelDirectory));
  const session = await InferenceSession.create(modelBytes, { intraOpNumThreads: threadCount });
  return { session, vocabulary: tokenizer.model.vocab };
}

/** A voice file has one style vector for each token count. */
function blendStyles(styles: Blend, tokenCount: number): Float32Array {
  return Object.entries(styles).reduce((blend, [name, weight]) => {
    const bytes = readFileSync(new URL(`voices/${name}.bin`, import.meta.url));
    return blend.map(
      (value, index) => value + weight * bytes.readFloatLE((tokenCount * STYLE_SIZE + index) * 4),
    );
  }, new Float32Array(STYLE_SIZE));
}

function encodeTokens(tokens: ModelToken[], vocabulary: Record<string, number>): Float32Array {
  const weights = new Float32Array(tokens.length * VOCABULARY_SIZE);
  tokens.forEach(({ symbol }, index) => {
    for (const [name, weight] of Object.entries(typeof symbol === 'string' ? { [symbol]: 1 } : symbol)) {
      const symbolId = vocabulary[name];
      if (symbolId === undefined) throw new ContentError(`The model has no symbol "${name}"`);
      weights[index * VOCABULARY_SIZE + symbolId] = weight;
    }
  });
  return weights;
}

/** The model loads on the first call, so a run without changed text needs no download. */
export function createKokoroModel(options: KokoroOptions): RunSpeechModel {
  let model: ReturnType<typeof loadModel> | undefined;
  return async (tokens, voice) => {
    if (tokens.length > MAX_TOKEN_COUNT) {
      throw new ContentError(`A phrase has ${tokens.length} phonemes; the limit is ${MAX_TOKEN_COUNT}`);
    }
    const { session, vocabulary } = await (model ??= loadModel(options));
    const paddedTokens = [PADDING_TOKEN, ...tokens, PADDING_TOKEN];
    const { length } = paddedTokens;
    const speeds = [1, ...tokens.map(({ lengthScale = 1 }) => voice.speed / lengthScale), 1];
    const outputs = await session.run({
      // The extended graph reads only the shape of input_ids.
      input_ids: new Tensor(new BigInt64Array(length), [1, length]),
      token_weights: new Tensor(encodeTokens(paddedTokens, vocabulary), [1, length, VOCABULARY_SIZE]),
      style: new Tensor(blendStyles(voice.styles, tokens.length), [1, STYLE_SIZE]),
      speed: new Tensor(Float32Array.from(speeds)),
    });
    // Kokoro's alignment is one token ahead: a token sounds during the frames of its predecessor.
    const frameCounts = (outputs[DURATION_OUTPUT_NAME]?.data as Float32Array).slice(0, tokens.length);
    let position = 0;
    return {
      samples: Float32Array.from(outputs.waveform?.data as Float32Array),
      tokenEnds: Array.from(frameCounts, (frameCount) => (position += frameCount * SAMPLES_PER_FRAME)),
    };
  };
}
