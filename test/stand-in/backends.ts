import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { insertRow } from '../support/lessons';
import { startTestServer } from '../support/server';
import { listenOnLoopback } from './http-server';
import { publishSampleLessons } from './sample-lessons';
import { createStandIn } from './stand-in';
import { createState } from './state';

const LESSON_COUNT = 2;

async function startStandInBackend() {
  const standIn = createStandIn();
  return { ...(await listenOnLoopback(standIn)), lessons: publishSampleLessons(standIn.state, LESSON_COUNT) };
}

async function startRealBackend() {
  const { url, close, database, mediaDirectory } = await startTestServer();
  const state = createState();
  const lessons = publishSampleLessons(state, LESSON_COUNT);
  for (const [mediaUrl, contents] of state.media)
    await writeFile(path.join(mediaDirectory, path.basename(mediaUrl)), contents);
  for (const { lesson, steps } of lessons) {
    const { id, subjectId, grade, unit, order, title, published } = lesson;
    const [skill, prerequisiteSkill] = lesson.skills;
    await insertRow(database, 'skills', {
      id: skill.id,
      subjectId,
      grade,
      code: skill.title,
      title: skill.title,
      prerequisiteSkillId: prerequisiteSkill?.id,
    });
    await insertRow(database, 'lessons', { id, subjectId, grade, unit, sortOrder: order, title, published });
    for (const { order: sortOrder, ...step } of steps)
      await insertRow(database, 'steps', { ...step, sortOrder });
  }
  return { url, close, lessons };
}

/** Each function starts an API with the same sample lessons and resolves with `{url, lessons, close}`. */
export const BACKENDS = { 'the stand-in': startStandInBackend, 'the real server': startRealBackend };
