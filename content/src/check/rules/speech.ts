import { splitWords } from '@sunbula/core';
import { listSpokenFields } from '../../compile/speech-requests';
import type { LessonFile } from '../../lesson-file/lesson-schema';
import type { LessonFinding } from '../locate-findings';
import { checkSpokenText } from '../spoken-text';

/** About 1.5 times the averages that keep a lesson's download at 270 kB. A listening text is extra. */
const MAX_SPOKEN_WORD_COUNTS = { nonReader: 420, reader: 180 };

function listSpokenTexts(lesson: LessonFile) {
  return listSpokenFields(lesson).flatMap(({ request, stepNumber, field }) =>
    'text' in request
      ? [{ stepNumber, field, text: request.text, isListeningText: false }]
      : request.sentences.map((tokens, index) => ({
          stepNumber,
          field: `${field}.${index + 1}`,
          text: tokens.join(' '),
          isListeningText: true,
        })),
  );
}

export function checkSpeech(lesson: LessonFile): LessonFinding[] {
  const spokenTexts = listSpokenTexts(lesson);
  const findings: LessonFinding[] = spokenTexts.flatMap(({ stepNumber, field, text }) =>
    checkSpokenText(text).map((message) => ({ stepNumber, field, message })),
  );
  const clipTexts = new Set(
    spokenTexts.filter(({ isListeningText }) => !isListeningText).map(({ text }) => text),
  );
  const wordCount = splitWords([...clipTexts].join(' ')).length;
  const maxWordCount = MAX_SPOKEN_WORD_COUNTS[lesson.grade <= 2 ? 'nonReader' : 'reader'];
  if (lesson.syllabus && wordCount > maxWordCount) {
    findings.push({
      message: `speaks ${wordCount} words in distinct clips; the limit is ${maxWordCount}. Shorten the narration, and let variants share their spoken sentences`,
    });
  }
  return findings;
}
