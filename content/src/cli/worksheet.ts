import { parseArgs } from 'node:util';
import { runCommand } from '@sunbula/runtime';
import { readValidLessonFiles } from '../lesson-file/read-lesson-files';
import { selectLessonPaths } from '../lesson-file/select-lesson-files';
import { LESSON_DIRECTORY } from '../paths';
import { formatWorksheet } from '../worksheet/format-worksheet';

await runCommand(() => {
  const { values, positionals } = parseArgs({
    options: { keys: { type: 'boolean' } },
    allowPositionals: true,
  });
  for (const lesson of readValidLessonFiles(LESSON_DIRECTORY, selectLessonPaths(positionals)))
    console.log(formatWorksheet(lesson, { hasKeys: values.keys }));
});
