import { readFileSync } from 'node:fs';
import { chromium, type Page } from 'playwright-core';
import { resolvePackageFile } from '../package-files';
import { findChromiumPath } from './chromium-path';

const FONTS = [
  ['Noto Naskh Arabic', 400, 'noto-naskh-arabic/400Regular/NotoNaskhArabic_400Regular.ttf'],
  ['Noto Naskh Arabic', 500, 'noto-naskh-arabic/500Medium/NotoNaskhArabic_500Medium.ttf'],
  ['Noto Naskh Arabic', 700, 'noto-naskh-arabic/700Bold/NotoNaskhArabic_700Bold.ttf'],
  ['Cairo', 400, 'cairo/400Regular/Cairo_400Regular.ttf'],
  ['Cairo', 700, 'cairo/700Bold/Cairo_700Bold.ttf'],
] as const;

function createFontRules(): string {
  return FONTS.map(([family, weight, fileName]) => {
    const data = readFileSync(resolvePackageFile(`@expo-google-fonts/${fileName}`), 'base64');
    return `@font-face { font-family: '${family}'; font-weight: ${weight}; src: url(data:font/ttf;base64,${data}) }`;
  }).join('\n');
}

export interface PageOptions {
  viewport: { width: number; height: number };
  styleSheet?: string;
}

/** Calls `render` with an empty offline Chromium page in which the app's fonts are loaded. */
export async function runInBrowser(
  { viewport, styleSheet = '' }: PageOptions,
  render: (page: Page) => Promise<void>,
): Promise<void> {
  const browser = await chromium.launch({
    executablePath: findChromiumPath(),
    args: ['--disable-lcd-text', '--disable-font-subpixel-positioning'],
  });
  try {
    const page = await browser.newPage({ viewport, offline: true });
    await page.setContent(
      `<!doctype html><style>${createFontRules()} * { margin: 0; box-sizing: border-box } ${styleSheet}</style>`,
    );
    await page.evaluate(() => Promise.all([...document.fonts].map((font) => font.load())));
    await render(page);
  } finally {
    await browser.close();
  }
}

/** Replaces the body only, which keeps the fonts loaded. */
export async function setBodyHtml(page: Page, html: string): Promise<void> {
  await page.evaluate(async (markup) => {
    document.body.innerHTML = markup;
    await Promise.all([...document.images].map((image) => image.decode()));
  }, html);
}

/** Gives the element the largest font size at which its content fits; returns false if none does. */
export function fitFontSize(
  page: Page,
  selector: string,
  range: { min: number; max: number },
): Promise<boolean> {
  return page.locator(selector).evaluate((element, { min, max }) => {
    for (let fontSize = max; fontSize >= min; fontSize--) {
      element.style.fontSize = `${fontSize}px`;
      if (element.scrollHeight <= element.clientHeight && element.scrollWidth <= element.clientWidth)
        return true;
    }
    return false;
  }, range);
}
