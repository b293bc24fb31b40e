import { expect, signIn, test } from '../support/browser';
import { tapVisible } from '../support/parent';
import { seekMediaToEnd } from '../support/player';

/** Runs in the page. Collects the names of the bundled clips that start. */
function recordClipNames() {
  window.clipNames = [];
  const { play } = HTMLMediaElement.prototype;
  HTMLMediaElement.prototype.play = function () {
    window.clipNames.push(...(this.src.match(/\w+(?=Ar\.)/) ?? []));
    return play.call(this);
  };
}

test('Home and Subject speak to a grade 2 pupil, once and on request, and not to a grade 3 pupil', async ({
  page,
  family,
}) => {
  const reader = await family.createChild({ grade: 3 });
  const nonReader = await family.createChild({ grade: 2 });
  await page.addInitScript(seekMediaToEnd);
  await page.addInitScript(recordClipNames);
  const expectedNames = [];
  async function expectNextClips(...names) {
    expectedNames.push(...names);
    await expect.poll(() => page.evaluate(() => window.clipNames)).toEqual(expectedNames);
  }

  await signIn(page, family, reader);
  await tapVisible(page, 'subject-mathematics', 'back-button', 'switch-profile', `profile-${nonReader.id}`);
  await expectNextClips('todayStart');
  await tapVisible(page, 'subject-mathematics');
  await expectNextClips('mathematics', 'chooseLesson');
  await tapVisible(page, 'back-button', 'field-strip');
  await expectNextClips('field');
  await tapVisible(page, 'back-button', 'guide-button');
  await expectNextClips('todayStart');
});
