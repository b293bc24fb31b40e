import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { getBookDirection, resolveTextbookView } from './textbook-view';

const region = { x: 0.1, y: 0.2, width: 0.5, height: 0.25 };
const createPage = (imageUrl, printedPage, isSample = false) => ({
  imageUrl,
  printedPage,
  isSample,
  width: 16,
  height: 22,
  placeholder: 'data:,',
});
const samplePage = createPage('/sample', null, true);
const bookPages = [9, 10, 11].map((printedPage) => createPage(`/page-${printedPage}`, printedPage));
const allPages = [samplePage, ...bookPages];

function resolveStepPage(lesson, link?) {
  const view = resolveTextbookView(
    { printedPage: 10, textbookPageImage: null, textbookPages: [], ...lesson },
    link,
  );
  return (
    view && {
      ...view.pages[view.stepPageIndex],
      region: view.region,
      urls: view.pages.map((page) => page.imageUrl),
    }
  );
}

describe('resolveTextbookView', () => {
  it.each([null, '', ' '])(
    'returns undefined when textbookPageImage is %j and nothing is imported',
    (textbookPageImage) => {
      expect(resolveStepPage({ textbookPageImage }, { region })).toBeUndefined();
    },
  );

  it("opens a lesson's unregistered image with its printed page and the step's region", () => {
    expect(resolveStepPage({ textbookPageImage: '/scan' }, { region })).toEqual({
      imageUrl: '/scan',
      printedPage: 10,
      isSample: false,
      region,
      urls: ['/scan'],
    });
  });

  it.each([null, '/scan', '/page-10'])(
    "prefers a step's image to the lesson image %j, without its number",
    (textbookPageImage) => {
      expect(
        resolveStepPage({ textbookPageImage, textbookPages: allPages }, { pageImage: '/own', region }),
      ).toMatchObject({ imageUrl: '/own', printedPage: null, region });
    },
  );

  it("labels a sample with the lesson's printed page", () => {
    expect(resolveStepPage({ textbookPages: [samplePage] }, { pageImage: '/sample', region })).toMatchObject({
      isSample: true,
      printedPage: 10,
      region,
    });
  });

  it.each([null, '/sample', '/page-10'])(
    'replaces a sample and its region by the imported page when the lesson image is %j',
    (textbookPageImage) => {
      expect(
        resolveStepPage({ textbookPageImage, textbookPages: allPages }, { pageImage: '/sample', region }),
      ).toMatchObject({ imageUrl: '/page-10', region: undefined, urls: ['/page-9', '/page-10', '/page-11'] });
    },
  );

  it("prefers an editor's lesson image to a step's sample", () => {
    expect(
      resolveStepPage(
        { textbookPageImage: '/scan', textbookPages: allPages },
        { pageImage: '/sample', region },
      ),
    ).toMatchObject({ imageUrl: '/scan', region: undefined });
  });

  it('links a lesson without an image through its printed page', () => {
    expect(resolveStepPage({ textbookPages: bookPages }, { region })).toMatchObject({
      imageUrl: '/page-10',
      region,
    });
  });

  it('labels an imported page with its own number', () => {
    expect(resolveStepPage({ textbookPages: bookPages }, { pageImage: '/page-11' }).printedPage).toBe(11);
  });

  it('does not link a lesson without a printed page to front matter', () => {
    expect(
      resolveStepPage({ printedPage: null, textbookPages: [createPage('/cover', null)] }),
    ).toBeUndefined();
  });

  it('shows a region only on the image that it was measured on', () => {
    const url = fc.constantFrom(undefined, '/scan', ...allPages.map((page) => page.imageUrl));
    fc.assert(
      fc.property(
        fc.subarray(allPages),
        url,
        url,
        url,
        (textbookPages, textbookPageImage, pageImage, regionSource) => {
          const measuredUrl = regionSource ?? pageImage ?? textbookPageImage;
          const page = resolveStepPage(
            { textbookPages, textbookPageImage },
            { pageImage, region, regionSource },
          );
          fc.pre(Boolean(page && measuredUrl));
          expect(page.region).toBe(page.imageUrl === measuredUrl ? region : undefined);
        },
      ),
      { seed: 1, numRuns: 500 },
    );
  });
});

it('binds only English books left to right', () => {
  expect(['english', 'arabic', 'mathematics'].map(getBookDirection)).toEqual(['ltr', 'rtl', 'rtl']);
});
