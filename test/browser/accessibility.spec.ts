import { expect, test } from '../support/browser';
import { selectEnglish } from '../support/player';
import {
  listAxeViolations,
  listHorizontalOverflows,
  listSmallTargets,
  waitForScreen,
} from '../support/screen-checks';
import { SCREEN_WALKS } from '../support/walks';

const CONFIGURATIONS = [
  { language: 'ar', colorScheme: 'light', viewport: { width: 390, height: 844 } },
  { language: 'en', colorScheme: 'dark', viewport: { width: 320, height: 568 } },
] as const;

for (const { language, colorScheme, viewport } of CONFIGURATIONS) {
  test.describe(`${language}, ${colorScheme}, ${viewport.width}x${viewport.height}`, () => {
    test.use({ colorScheme, viewport, contextOptions: { reducedMotion: 'reduce' } });
    test.slow();

    for (const [walkName, walkScreens] of Object.entries(SCREEN_WALKS)) {
      test(`${walkName} screens meet WCAG 2.2 AA, fit the width and request only the app's origin`, async ({
        page,
        context,
        server,
        database,
        family,
        insertLesson,
        startLesson,
      }) => {
        const origins = new Set<string>();
        context.on('request', (request) => origins.add(new URL(request.url()).origin));
        page.on('websocket', (socket) => origins.add(new URL(socket.url()).origin.replace(/^ws/, 'http')));
        await (language === 'en' ? selectEnglish(page) : page.goto('/app/'));

        const fixtures = { page, server, database, family, insertLesson, startLesson };
        await walkScreens(fixtures, async (screenName, readyTestId) => {
          await waitForScreen(page, readyTestId);
          expect.soft(await listAxeViolations(page), `${screenName}: axe violations`).toEqual([]);
          expect.soft(await listHorizontalOverflows(page), `${screenName}: overflows`).toEqual([]);
          expect.soft(await listSmallTargets(page), `${screenName}: small targets`).toEqual([]);
        });
        // A data: URL has the origin "null".
        expect([...origins].filter((origin) => origin !== 'null')).toEqual([server.url]);
      });
    }
  });
}
