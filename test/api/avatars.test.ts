import { expect, test } from 'vitest';
import { buildAnswer, buildChildRequest } from '../support/api-client';
import { CORRECT_ANSWER, INCORRECT_ANSWER } from '../support/lessons';
import { createScenario, startFileServer } from './fixture';

const { server } = await startFileServer();

test('a mastered skill opens the next avatar, which stays open when mastery falls', async () => {
  const { api, child, attempt, stepIds } = await createScenario(server, { questionCount: 5 });
  const selectAvatar = (avatarId) => api.patch(`/children/${child.id}`, { avatarId });
  await expect(api.post('/children', buildChildRequest({ avatarId: 'avatar-13' }))).rejects.toThrow('400');
  await expect(selectAvatar('avatar-13')).rejects.toThrow('needs 1 mastered skill');

  await attempt.sendAnswers(
    stepIds.map((id, index) => buildAnswer(id, index < 3 ? CORRECT_ANSWER : INCORRECT_ANSWER)),
  );
  expect(await selectAvatar('avatar-13')).toMatchObject({ avatarId: 'avatar-13' });
  await expect(selectAvatar('avatar-14')).rejects.toThrow('needs 3 mastered skill');
});
