import type { LessonDetail, TextbookPage } from '../api/curriculum';
import type { Language } from '../api/fields';
import type { TextbookLink, TextbookRegion } from '../steps/fields';
import type { TextDirection } from '../text/arabic';
import { getLanguageDirection } from '../text/direction';

/** An image that an editor linked by URL alone has no known size and no placeholder. */
export type ViewerPage = Pick<TextbookPage, 'imageUrl' | 'printedPage' | 'isSample'> & Partial<TextbookPage>;

export interface TextbookView {
  /** The pages that the pupil can turn to, in book order. */
  pages: ViewerPage[];
  /** The index in `pages` of the page that the step opens. */
  stepPageIndex: number;
  /** Applies to the page at `stepPageIndex` only. */
  region?: TextbookRegion;
}

type TextbookLesson = Pick<LessonDetail, 'printedPage' | 'textbookPageImage' | 'textbookPages'>;

export function getBookLanguage(subjectId: string): Language {
  return subjectId === 'english' ? 'en' : 'ar';
}

export function getBookDirection(subjectId: string): TextDirection {
  return getLanguageDirection(getBookLanguage(subjectId));
}

/**
 * Selects the page and region of a step whose `payload.textbook` is `link`; undefined without a page.
 * The candidates are the step's image, the lesson's image and the imported page that has the lesson's
 * printed number. The first that is not a sample wins, and otherwise the first sample.
 */
export function resolveTextbookView(
  lesson: TextbookLesson,
  link: TextbookLink = {},
): TextbookView | undefined {
  const { textbookPages, printedPage } = lesson;
  const lessonImageUrl = lesson.textbookPageImage?.trim();
  const findPage = (url: string) => textbookPages.find((page) => page.imageUrl === url);
  const importedPage = textbookPages.find(
    (page) => !page.isSample && printedPage !== null && page.printedPage === printedPage,
  );
  const candidateUrls = [link.pageImage, lessonImageUrl, importedPage?.imageUrl].flatMap((url) => url || []);
  const imageUrl = candidateUrls.find((url) => !findPage(url)?.isSample) ?? candidateUrls[0];
  if (!imageUrl) return undefined;

  const registeredPage = findPage(imageUrl);
  const bookPages: ViewerPage[] = registeredPage
    ? textbookPages.filter(({ isSample }) => isSample === registeredPage.isSample)
    : [{ imageUrl, printedPage: null, isSample: false }];
  // An imported page has its own number, and the number of a step's own image is unknown.
  const isLessonPage = registeredPage ? registeredPage.isSample : imageUrl === lessonImageUrl;
  return {
    pages: bookPages.map((page) =>
      isLessonPage && page.imageUrl === imageUrl ? { ...page, printedPage } : page,
    ),
    stepPageIndex: bookPages.findIndex((page) => page.imageUrl === imageUrl),
    region: imageUrl === (link.regionSource ?? candidateUrls[0]) ? link.region : undefined,
  };
}
