import { randomUUID } from 'node:crypto';
import { buildHomeTaskStep, buildNarrationStep, buildQuestionStep, insertSkill } from '../lessons';
import { addTimings, createToneAudio } from '../listening-audio';
import { tapVisible } from '../parent';
import { completeStep, getStep, passSteps, tapItems } from '../player';
import { buildMatchStep, buildNumericStep, buildOrderStep } from '../questions';
import { openTextbook } from '../textbook';

const SIMULATION_TYPES = ['microscope', 'plantWater', 'barChart', 'numberLine'];

/** Every question type in each feedback state, the textbook overlay and the Result summary. */
export async function walkQuestions({ page, database, startLesson }, inspectScreen) {
  const [{ textbook_page_image: textbookPageImage, textbook }] = await database.query(
    `SELECT textbook_page_image, payload->'textbook' AS textbook FROM lessons JOIN steps ON lesson_id = lessons.id
     WHERE subject_id = 'mathematics' AND payload->'textbook' ? 'region' ORDER BY source_key, steps.sort_order LIMIT 1`,
  );
  const choiceStep = buildQuestionStep({ skillId: (await insertSkill(database)).id });
  const { steps } = await startLesson({
    textbookPageImage,
    steps: [
      { ...choiceStep, payload: { ...choiceStep.payload, textbook } },
      buildNumericStep(),
      buildOrderStep(),
      buildMatchStep(),
    ],
  });
  const [choiceView, numericView, , matchView] = steps.map((step) => getStep(page, step));

  await tapItems(choiceView, ['b']);
  await inspectScreen('multiple choice hint', 'feedback-incorrect');
  await openTextbook(page, 'see-in-book');
  await inspectScreen('textbook', 'textbook-overlay');
  await tapVisible(page, 'textbook-close');
  await completeStep(page, steps[0]);
  await inspectScreen('multiple choice correct', 'feedback-correct');

  await tapVisible(page, 'step-next', 'answer-submit');
  await inspectScreen('numeric input invalid', 'answer-prompt');
  await numericView.getByTestId('numeric-input').fill('54');
  await tapVisible(page, 'answer-submit');
  await inspectScreen('numeric input hint', 'feedback-incorrect');
  await numericView.getByTestId('numeric-input').fill('55');
  await tapVisible(page, 'answer-submit');
  await page.getByTestId('guidance-solution').waitFor();
  await inspectScreen('numeric input solution', 'feedback-incorrect');
  await passSteps(page, [steps[1]]);

  await inspectScreen('drag order', `step-${steps[2].id}`);
  await tapVisible(page, 'answer-submit');
  await inspectScreen('drag order hint', 'feedback-incorrect');
  await passSteps(page, [steps[2]]);

  await tapItems(matchView, 'axb');
  await inspectScreen('tap match', `step-${steps[3].id}`);
  await tapItems(matchView, 'zcy');
  await tapVisible(page, 'answer-submit');
  await inspectScreen('tap match hint', 'feedback-incorrect');
  await tapItems(matchView, 'bycz');
  await tapVisible(page, 'answer-submit', 'step-next');
  await inspectScreen('result summary', 'result-summary');
}

/** Narration, video, listening and home task steps. */
export async function walkMediaSteps({ page, server, database, startLesson }, inspectScreen) {
  const [videoStep] = await database.query(
    `SELECT kind, media_url, payload FROM steps WHERE media_url LIKE '/media/videos/%' LIMIT 1`,
  );
  const sentences = addTimings(['ذَهَبْنَا إِلَى الْحَقْلِ.', 'قَطَفْنَا الزَّيْتُونَ مَعًا.'], 100);
  const textStepId = randomUUID();
  const audioUrl = await server.addMediaFile(`${textStepId}.wav`, createToneAudio(sentences));
  const glossary = [{ word: 'قَطَفْنَا', meaning: 'جَمَعْنَا الثِّمَارَ' }];
  const { payload: question } = buildQuestionStep();
  const { steps } = await startLesson({
    subjectId: 'arabic',
    textbookPageImage: '/media/absent.png',
    steps: [
      buildNarrationStep({ narrationAudio: audioUrl }),
      { ...videoStep, media_url: '/media/absent.mp4' },
      {
        id: textStepId,
        kind: 'listening',
        mediaUrl: audioUrl,
        payload: { title: 'مَوْسِمُ الزَّيْتُونِ', listenFirst: true, sentences, glossary },
      },
      buildQuestionStep({
        narrationAudio: audioUrl,
        payload: {
          ...question,
          hintAudio: audioUrl,
          sourceSentence: { stepId: textStepId, sentenceIndex: 1 },
        },
      }),
      buildHomeTaskStep(),
      videoStep,
    ],
  });

  await completeStep(page, steps[0]);
  await inspectScreen('narration', 'transcript-text');
  await tapVisible(page, 'textbook-button');
  await inspectScreen('textbook error', 'textbook-error');
  await tapVisible(page, 'textbook-close', 'step-next');
  await inspectScreen('video error', 'video-retry');

  await tapVisible(page, 'video-skip');
  await inspectScreen('listening without text', 'listening-play');
  await tapVisible(page, 'transcript-button');
  await completeStep(page, steps[2]);
  await inspectScreen('listening', 'listening-sentence-0');
  await page.getByTestId('listening-sentence-1').getByText(glossary[0].word).tap();
  await inspectScreen('glossary', 'glossary-card');

  await tapVisible(page, 'glossary-close', 'step-next', 'reopen-text');
  await inspectScreen('reopened text', 'reopened-text');
  await tapVisible(page, 'reopened-text-close', 'option-b');
  await inspectScreen('hint with source sentence', 'feedback-incorrect');
  await passSteps(page, [steps[3]]);
  await inspectScreen('home task step', 'home-task-add');
  await passSteps(page, [steps[4]]);
  await page.locator('video').waitFor();
  await inspectScreen('video', `step-${steps[5].id}`);
}

/** One starter simulation of each type, at its start and at its goal. */
export async function walkSimulations({ page, database, startLesson }, inspectScreen) {
  const starterSteps = await database.query(
    `SELECT kind, payload FROM steps JOIN lessons ON lessons.id = lesson_id
     WHERE kind = 'simulation' AND source_key IS NOT NULL ORDER BY source_key`,
  );
  const { steps } = await startLesson({
    subjectId: 'science',
    grade: 6,
    steps: SIMULATION_TYPES.map((type) => starterSteps.find(({ payload }) => payload.type === type)),
  });
  for (const step of steps) {
    await inspectScreen(step.payload.type, `step-${step.id}`);
    await completeStep(page, step);
    await inspectScreen(`${step.payload.type} goal`, `step-${step.id}`);
    await tapVisible(page, 'step-next');
  }
}
