import { runCommand } from '@sunbula/runtime';
import { generatePages } from '../pages/generate-pages';
import { finishGeneration } from './finish-generation';
import { readGeneratorArguments } from './generator-arguments';

await runCommand(async () => {
  await finishGeneration('Pages', await generatePages(...readGeneratorArguments()));
});
