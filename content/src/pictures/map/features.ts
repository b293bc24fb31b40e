import { readFileSync } from 'node:fs';
import { createPoints } from '@sunbula/core/pictures';
import { parse } from 'yaml';
import { z } from 'zod';

const featureFileSchema = z.record(
  z.enum(['city', 'river', 'lake', 'sea', 'area']),
  z.record(z.string(), z.tuple([z.string(), z.string(), z.string(), z.string().optional()])),
);

function readFeatures() {
  const file = featureFileSchema.parse(
    parse(readFileSync(new URL('features.yaml', import.meta.url), 'utf8')),
  );
  return Object.entries(file).flatMap(([type, entries]) =>
    Object.entries(entries).map(([id, [ar, en, coordinates, labelCoordinates]]) => ({
      id,
      type: type as keyof typeof file,
      names: { ar, en },
      parts: coordinates.split('; ').map((part) => createPoints(part)),
      labelPositions: labelCoordinates ? createPoints(labelCoordinates) : [],
    })),
  );
}
export type MapFeature = ReturnType<typeof readFeatures>[number];

let features: MapFeature[] | undefined;

export function listFeatures(): MapFeature[] {
  return (features ??= readFeatures());
}
