import { createRange } from './geometry';

const UNCUED_STAGE_MS = 700;

/** Lists when each stage after the first starts. Stages beyond the last cue follow it at short intervals. */
export function listStageStartsMs(cuesMs: readonly number[], stageCount: number): number[] {
  return createRange(stageCount - 1).map(
    (index) => cuesMs[index] ?? (cuesMs.at(-1) ?? 0) + (index + 1 - cuesMs.length) * UNCUED_STAGE_MS,
  );
}
