import { runCommand } from '@sunbula/runtime';
import { generateImages } from '../pictures/generate-images';
import { finishGeneration } from './finish-generation';
import { readGeneratorArguments } from './generator-arguments';

await runCommand(async () => {
  await finishGeneration('Images', await generateImages(...readGeneratorArguments()));
});
