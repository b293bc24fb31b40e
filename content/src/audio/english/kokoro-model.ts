import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { downloadFileToCacheDir } from '@huggingface/hub';
import { CommandError } from '@sunbula/runtime';
import onnxRuntime from 'onnxruntime-node';
import { z } from 'zod';
import { toFloatArray } from '../samples';
import { DURATION_OUTPUT_NAME, extendKokoroGraph } from './kokoro-graph';
import type { ModelToken, RunSpeechModel } from './speech-model';

const { InferenceSession, Tensor } = onnxRuntime;
const MODEL_REPOSITORY = 'onnx-community/Kokoro-82M-v1.0-ONNX';
const MODEL_REVISION = '1939ad2a8e416c0acfeecc08a694d14ef25f2231';
const SPEED = 0.85;
const STYLE_SIZE = 256;
const MAX_TOKEN_COUNT = 509;
const SAMPLES_PER_FRAME = 600;
const PADDING_TOKEN: ModelToken = { symbol: '$' };
const tokenizerSchema = z.object({ model: z.object({ vocab: z.record(z.string(), z.int()) }) });

async function readModelFile(fileName: string, modelDirectory?: string): Promise<Buffer> {
  const filePath = modelDirectory
    ? path.join(modelDirectory, fileName)
    : await downloadFileToCacheDir({
        repo: MODEL_REPOSITORY,
        revision: MODEL_REVISION,
        path: fileName,
      }).catch((error: unknown) => {
        throw new CommandError(`Cannot download ${MODEL_REPOSITORY}/${fileName}: ${String(error)}`);
      });
  if (!existsSync(filePath)) throw new CommandError(`The model file ${filePath} does not exist`);
  return readFileSync(filePath);
}

async function loadModel(modelDirectory?: string) {
  const tokenizer = tokenizerSchema.parse(
    JSON.parse(String(await readModelFile('tokenizer.json', modelDirectory))),
  );
  const modelBytes = extendKokoroGraph(await readModelFile('onnx/model.onnx', modelDirectory));
  // Clips are generated in one process per core.
  const session = await InferenceSession.create(modelBytes, { intraOpNumThreads: 1 });
  // The voice file has one style vector for each token count.
  const styles = toFloatArray(readFileSync(new URL('voices/af_heart.bin', import.meta.url)));
  return { session, styles, vocabulary: tokenizer.model.vocab };
}

function encodeTokens(tokens: ModelToken[], vocabulary: Record<string, number>): BigInt64Array {
  return BigInt64Array.from(tokens, ({ symbol }) => {
    const symbolId = vocabulary[symbol];
    if (symbolId === undefined) throw new CommandError(`The model has no symbol "${symbol}"`);
    return BigInt(symbolId);
  });
}

/** Loads the model on the first call, from `modelDirectory` or else through the Hugging Face cache. */
export function createKokoroModel(modelDirectory?: string): RunSpeechModel {
  let model: ReturnType<typeof loadModel> | undefined;
  return async (tokens) => {
    if (tokens.length > MAX_TOKEN_COUNT) {
      throw new CommandError(`A phrase has ${tokens.length} phonemes; the limit is ${MAX_TOKEN_COUNT}`);
    }
    const { session, styles, vocabulary } = await (model ??= loadModel(modelDirectory));
    const paddedTokens = [PADDING_TOKEN, ...tokens, PADDING_TOKEN];
    const { length } = paddedTokens;
    const speeds = [1, ...tokens.map(({ lengthScale = 1 }) => SPEED / lengthScale), 1];
    const styleOffset = tokens.length * STYLE_SIZE;
    const outputs = await session.run({
      input_ids: new Tensor(encodeTokens(paddedTokens, vocabulary), [1, length]),
      style: new Tensor(styles.slice(styleOffset, styleOffset + STYLE_SIZE), [1, STYLE_SIZE]),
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
