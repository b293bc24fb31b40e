import { listPointsHistogram } from '../models/leaderboard.model';
import type { Database } from '../database/pool';

const HISTOGRAM_TTL_MS = 5000;

export type RankCache = ReturnType<typeof createRankCache>;

/** Shares one scan of a large challenge among all the requests of HISTOGRAM_TTL_MS. */
export function createRankCache(database: Database) {
  const histograms = new Map<string, ReturnType<typeof listPointsHistogram>>();

  return {
    async countHigherEntries(challengeId: string, points: number): Promise<number> {
      let histogram = histograms.get(challengeId);
      if (!histogram) {
        histogram = listPointsHistogram(database, challengeId);
        histograms.set(challengeId, histogram);
        setTimeout(() => histograms.delete(challengeId), HISTOGRAM_TTL_MS).unref();
      }
      return (await histogram).reduce((sum, bin) => (bin.points > points ? sum + bin.entryCount : sum), 0);
    },
  };
}
