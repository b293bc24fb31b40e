import { compare } from 'bcryptjs';
import { expect, signIn, test } from '../support/browser';
import { cycleVisibility } from '../support/chromium';
import { openDashboard, setPin, submitPinForm, tapVisible, TEST_PIN } from '../support/parent';

test('the first tap on Parent sets the PIN, which then guards the area and adding a child', async ({
  page,
  family,
}) => {
  const dashboard = page.getByTestId('parent-dashboard');
  await signIn(page, family);
  await page.getByTestId('profile-parent').tap();
  await submitPinForm(page, '٠٤٢٧', family.password, '0428');
  await expect(page.getByText('اكتب الرمز نفسه مرة أخرى')).toBeVisible();
  await submitPinForm(page, '٠٤٢٧', 'incorrect-password', '0427');
  await expect(page.getByTestId('form-error')).toHaveText('كلمة المرور غير صحيحة');
  await submitPinForm(page, '٠٤٢٧', family.password, '0427');
  await expect(dashboard).toContainText('أضف طفلك الأول');
  expect(await compare('0427', (await family.api.get('/family')).pinHash)).toBe(true);

  const dashboardUrl = page.url();
  await page.goBack();
  await expect(dashboard).toHaveCount(0);
  await openDashboard(page, '۰۴۲۷');
  await page.goto(dashboardUrl);
  await page.getByTestId('add-child').tap();
  await expect(page.getByTestId('pin-input')).toBeFocused();
  await expect(dashboard.or(page.getByTestId('child-first-name'))).toHaveCount(0);
  await page.keyboard.type('0427');
  await expect(page.getByTestId('child-first-name')).toBeVisible();
});

test('acceptance check 12: five wrong PINs lock the parent area for five minutes', async ({
  page,
  context,
  family,
}) => {
  const lockedAt = Date.now();
  const countdown = page.getByTestId('pin-locked').getByTestId('pin-countdown');
  await setPin(family);
  await page.clock.setFixedTime(lockedAt);
  await signIn(page, family);
  await page.getByTestId('profile-parent').tap();
  for (let index = 0; index < 3; index++) await page.getByTestId('pin-input').fill('1111');
  await expect(page.getByTestId('pin-error')).toContainText('بقيت محاولتان');
  for (let index = 0; index < 2; index++) await page.getByTestId('pin-input').fill('1111');
  await expect(countdown).toHaveText('٥:٠٠');
  await expect(page.getByTestId('pin-input')).toHaveCount(0);

  const rewoundAt = lockedAt - 86_400_000;
  await page.clock.setFixedTime(rewoundAt);
  await page.reload();
  await page.getByTestId('profile-parent').tap();
  await expect(countdown).toHaveText('٥:٠٠');
  await page.clock.setFixedTime(rewoundAt + 299_000);
  await expect(countdown).toHaveText('٠:٠١');

  await context.setOffline(true);
  await page.clock.setFixedTime(rewoundAt + 300_000);
  await page.getByTestId('pin-input').fill(TEST_PIN);
  await expect(page.getByTestId('parent-dashboard')).toBeVisible();
});

test('backgrounding locks the area, hides its dialogs and keeps half-typed forms', async ({
  page,
  family,
}) => {
  const nameInput = page.getByTestId('child-first-name');
  const dialog = page.getByTestId('confirm-dialog');
  await Promise.all([setPin(family), family.createChild()]);
  await signIn(page, family);
  await openDashboard(page);
  await page.getByTestId('child-settings').tap();
  await nameInput.fill('عبد الر');
  await page.getByTestId('delete-child').tap();
  await expect(dialog).toBeVisible();

  await cycleVisibility(page);
  await expect(page.getByTestId('pin-input')).toBeVisible();
  await expect(nameInput).toBeHidden();
  await expect(dialog).toBeHidden();
  await page.getByTestId('pin-input').fill(TEST_PIN);
  await page.getByTestId('dialog-cancel').tap();
  await expect(nameInput).toHaveValue('عبد الر');

  await tapVisible(page, 'back-button');
  await expect(dialog).toContainText('الخروج دون حفظ؟');
  await page.getByTestId('dialog-confirm').tap();
  await expect(page.getByTestId('parent-dashboard')).toBeVisible();
});

test('the password replaces a forgotten PIN, and the settings change it', async ({ page, family }) => {
  await setPin(family);
  await signIn(page, family);
  await page.getByTestId('profile-parent').tap();
  for (let index = 0; index < 5; index++) await page.getByTestId('pin-input').fill('1111');
  await expect(page.getByTestId('pin-locked')).toBeVisible();
  await page.getByTestId('pin-forgot').tap();
  await submitPinForm(page, '5555', family.password);

  await page.getByTestId('account-settings').tap();
  await page.getByTestId('change-pin').tap();
  await submitPinForm(page, '6666', family.password);
  await expect(page.getByTestId('pin-changed')).toBeVisible();

  await page.reload();
  await page.getByTestId('profile-parent').tap();
  await page.getByTestId('pin-input').fill('5555');
  await expect(page.getByTestId('pin-error')).toContainText('بقيت ٤ محاولات');
  await page.getByTestId('pin-input').fill('6666');
  await expect(page.getByTestId('parent-dashboard')).toBeVisible();
});
