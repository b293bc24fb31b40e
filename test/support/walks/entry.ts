import { randomUUID } from 'node:crypto';
import { TEST_PASSWORD } from '../api-client';
import { submitPinForm, tapVisible, TEST_PIN } from '../parent';

/** Welcome, password reset, sign-up, and the empty states of a new family. */
export async function walkEntryScreens({ page, family }, inspectScreen) {
  await inspectScreen('welcome', 'sign-in-email');
  await page.getByTestId('sign-in-email').fill(family.email);
  await page.getByTestId('sign-in-password').fill('incorrect-password');
  await tapVisible(page, 'sign-in-submit');
  await inspectScreen('sign-in error', 'form-error');

  await tapVisible(page, 'privacy-link');
  await inspectScreen('privacy', 'privacy-screen');

  await tapVisible(page, 'back-button', 'reset-link');
  await inspectScreen('reset request', 'reset-email');
  await tapVisible(page, 'reset-send');
  await inspectScreen('reset confirmation', 'reset-code');

  await tapVisible(page, 'back-button', 'sign-up-link', 'sign-up-submit');
  await inspectScreen('sign-up with field errors', 'sign-up-name');
  await page.getByTestId('sign-up-name').fill('أم يوسف');
  await page.getByTestId('sign-up-email').fill(`${randomUUID()}@example.test`);
  await page.getByTestId('sign-up-password').fill(TEST_PASSWORD);
  await tapVisible(page, 'sign-up-submit');

  await page.getByTestId('child-first-name').fill('سلمى');
  await tapVisible(page, 'choice-grade-1');
  await inspectScreen('add child', 'child-first-name');
  await tapVisible(page, 'back-button');
  await inspectScreen('discard dialog', 'confirm-dialog');
  await tapVisible(page, 'dialog-confirm');
  await inspectScreen('empty profile picker', 'add-child');

  await tapVisible(page, 'profile-parent');
  await inspectScreen('PIN creation', 'pin-new');
  await submitPinForm(page, TEST_PIN, TEST_PASSWORD);
  await inspectScreen('dashboard without children', 'dashboard-add-child');

  await tapVisible(page, 'back-button', 'profile-parent');
  await page.getByTestId('pin-input').fill('1111');
  await inspectScreen('incorrect PIN', 'pin-error');
  for (let attemptIndex = 1; attemptIndex < 5; attemptIndex++) {
    const message = await page.getByTestId('pin-error').innerText();
    await page.getByTestId('pin-input').fill('1111');
    await page.getByText(message).waitFor({ state: 'hidden' });
  }
  await inspectScreen('PIN lock', 'pin-locked');
}
