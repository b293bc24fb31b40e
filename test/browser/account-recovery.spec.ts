import { randomUUID } from 'node:crypto';
import { MAX_RESET_MAIL_COUNT } from '@sunbula/core';
import { buildChildRequest, createApiClient, TEST_PASSWORD } from '../support/api-client';
import { expect, signIn, test } from '../support/browser';
import { openDashboard, setPin, submitPinForm, tapVisible, TEST_PIN } from '../support/parent';

/** The server handles the next write to `url`, and the page never gets the response. */
async function dropNextResponse(page, url: string): Promise<void> {
  let isDropped = false;
  await page.route(url, async (route) => {
    if (isDropped || route.request().method() === 'GET') return route.fallback();
    isDropped = true;
    await route.fetch();
    await route.abort();
  });
}

test('forms are saved once after a lost response, and an edit sends only its own changes', async ({
  page,
  context,
  server,
}) => {
  async function submitWithoutResponse(url: string, buttonId: string) {
    await dropNextResponse(page, url);
    await tapVisible(page, buttonId);
    await expect(page.getByTestId('form-error')).toBeVisible();
  }
  const credentials = { email: `${randomUUID()}@example.test`, password: TEST_PASSWORD };
  await page.goto('/app/');
  await tapVisible(page, 'sign-up-link');
  await page.getByTestId('sign-up-name').fill('أم يوسف');
  await page.getByTestId('sign-up-email').fill(credentials.email);
  await page.getByTestId('sign-up-password').fill(credentials.password);
  await submitWithoutResponse('**/auth/signup', 'sign-up-submit');
  await tapVisible(page, 'sign-up-submit');

  const { firstName, nickname } = buildChildRequest();
  await page.getByTestId('child-first-name').fill(firstName);
  await page.getByTestId('child-nickname').fill(nickname);
  await tapVisible(page, 'choice-grade-1');
  await submitWithoutResponse('**/children', 'child-submit');
  await tapVisible(page, 'choice-grade-2', 'child-submit', 'positions-close');
  await expect(page.getByTestId('add-child')).toBeVisible();
  const api = createApiClient(server.url, (await server.api.post('/auth/signin', credentials)).token);
  const children = await api.get('/children');
  expect(children).toMatchObject([{ nickname, grade: 2 }]);

  await tapVisible(page, 'profile-parent');
  await submitPinForm(page, TEST_PIN, TEST_PASSWORD);
  await tapVisible(page, 'child-settings', 'choice-avatarId-avatar-5');
  await api.patch(`/children/${children[0].id}`, { grade: 4 });
  await context.setOffline(true);
  await tapVisible(page, 'child-submit');
  await expect(page.getByTestId('form-error')).toBeVisible();
  await expect(page.getByTestId('offline-banner')).toHaveText('لا اتصال بالإنترنت');
  await context.setOffline(false);
  await tapVisible(page, 'child-submit');
  await expect.poll(() => api.get('/children')).toMatchObject([{ grade: 4, avatarId: 'avatar-5' }]);
});

test('limits show their remaining time, and a reset elsewhere is explained', async ({
  page,
  family,
  server,
}) => {
  await setPin(family);
  await signIn(page, family);
  const deviceApi = createApiClient(
    server.url,
    await page.evaluate(() => JSON.parse(localStorage.session).token),
  );
  while ((await deviceApi.sendRequest('DELETE', '/family', { password: 'incorrect' })).status === 403);
  await tapVisible(page, 'profile-parent', 'pin-forgot');
  await submitPinForm(page, TEST_PIN, family.password);
  await expect(page.getByRole('timer')).toHaveText(/١[٠-٥]:[٠-٩]{2}$/);

  let code;
  for (let count = 0; count < MAX_RESET_MAIL_COUNT; count++) {
    await server.api.post('/auth/reset', { email: family.email });
    [code] = (await server.smtp.takeMail(family.email)).text.match(/\d{6}/);
  }
  await tapVisible(page, 'reset-link', 'reset-send');
  await expect(page.getByTestId('form-error').filter({ hasText: '٥ رموز في الساعة' })).toBeVisible();
  await tapVisible(page, 'reset-have-code');
  await expect(page.getByTestId('reset-code')).toBeVisible();

  await server.api.post('/auth/reset/confirm', { email: family.email, code, password: 'new-password' });
  await page.reload();
  await expect(page.getByTestId('session-notice')).toContainText('تغيّرت كلمة مرور الحساب');
});

test('a second tab survives a new sign-in, and says that its child was deleted elsewhere', async ({
  page,
  context,
  family,
  startLesson,
}) => {
  await setPin(family);
  const { child } = await startLesson();
  const otherTab = await context.newPage();
  await otherTab.goto('/app/');
  await openDashboard(otherTab);
  await tapVisible(otherTab, 'account-settings', 'sign-out', 'dialog-confirm');
  await signIn(otherTab, family);
  await otherTab.close();
  await family.api.delete(`/children/${child.id}`);

  await page
    .getByTestId(/^option-/)
    .first()
    .tap();

  await expect(page.getByTestId('session-notice')).toContainText('حُذف ملف طفل');
  await page.reload();
  await expect(page.getByTestId('profile-parent')).toBeVisible();
});
