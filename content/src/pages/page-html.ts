import {
  getBookDirection,
  getBookLanguage,
  toArabicIndicDigits,
  type Language,
  type SubjectId,
} from '@sunbula/core';
import type { Drawing } from '@sunbula/core/pictures';
import { DEFAULT_HEADINGS } from '../compile/compile-narration';
import type { LessonFile } from '../lesson-file/lesson-schema';
import type { Picture } from '../pictures/parse-picture';
import { drawEmbeddedPicture, PICTURE_STYLE_SHEET, renderDrawing } from '../pictures/render-picture';
import { renderText, SUBJECT_COLORS, TEXT_STYLE_SHEET } from '../rendering/html';

export const PAGE_SIZE = { width: 1200, height: 1800 };

export const PAGE_COLORS = { paper: '#ffffff', panel: '#f3f1e7', ink: '#1d2a22' };

const LABELS = {
  ar: {
    grade: 'الصف',
    notice: 'صفحة نموذجية من سنبلة، وليست من كتاب الوزارة',
  },
  en: {
    grade: 'Grade',
    notice: 'A Sunbula sample page, not from the ministry’s book',
  },
};

/** Sizes inside `main` are in em, so that one font size fits the content to the page. */
export const PAGE_STYLE_SHEET = `${TEXT_STYLE_SHEET}${PICTURE_STYLE_SHEET}
  article { display: flex; flex-direction: column; gap: 28px; height: 100vh; padding: 48px 52px 28px; background: ${PAGE_COLORS.paper};
    color: ${PAGE_COLORS.ink} }
  h1 { padding: 12px 32px; border-radius: 32px; background: var(--color); color: #fff; font-size: 62px;
    line-height: 1.7; text-align: center }
  main { flex: 1; min-height: 0; display: flex; flex-direction: column; gap: 0.4em; line-height: 1.7 }
  main:dir(ltr) { line-height: 1.5 }
  section { flex: none; padding: 0.25em 0.6em; border-radius: 0.55em }
  .rule { background: ${PAGE_COLORS.panel} }
  .example { border: 3px solid color-mix(in srgb, var(--color) 50%, white) }
  .exercise { flex-grow: 1; padding: 0 }
  .exercise > div { flex: 1; display: flex; align-items: baseline; gap: 0.45em; padding: 0.25em 0.5em }
  b { color: var(--color) }
  .number { flex: none; width: 1.3em; border-radius: 50%; background: var(--color); color: #fff;
    line-height: 1.3; text-align: center }
  .content { flex: 1; display: flex; flex-wrap: wrap; align-items: center; justify-content: center; gap: 0.1em 0.6em }
  .content > div { flex: 1 1 9.5em }
  ul { display: flex; flex-wrap: wrap; align-items: center; gap: 0.25em 0.6em; padding: 0.1em 0; list-style: none }
  li { padding: 0 0.45em; border-radius: 0.35em; background: ${PAGE_COLORS.panel} }
  figure { margin-block: 0.15em }
  footer { display: flex; justify-content: space-between; padding-top: 8px; border-top: 3px solid ${PAGE_COLORS.panel};
    font: 28px Cairo }
`;

/** Returns the width in em. A picture with labels keeps them legible; one without is a few lines high. */
function getFigureWidth({ width, height, labels, shapes }: Drawing): number {
  const maxHeight = labels.length > 0 ? 9 : shapes.length > 0 || height > 130 ? 4.2 : 2.2;
  return Math.min(width / 22, (maxHeight * width) / height);
}

function renderContent(textHtml: string, picture: Picture | undefined, subjectId: SubjectId): string {
  const drawing = picture && drawEmbeddedPicture(picture, subjectId);
  const figure = drawing ? `<figure>${renderDrawing(drawing, `${getFigureWidth(drawing)}em`)}</figure>` : '';
  return `<div class="content"><div>${textHtml}</div>${figure}</div>`;
}

function formatNumber(value: number, language: Language): string {
  return language === 'ar' ? toArabicIndicDigits(String(value)) : String(value);
}

/** The elements with `data-region` are, in order, the rule, the example and the exercises. */
export function renderPageHtml(lesson: LessonFile): string {
  const { subjectId, grade, page } = lesson;
  const language = getBookLanguage(lesson.subjectId);
  const labels = { ...LABELS[language], ...DEFAULT_HEADINGS[language] };
  const exampleHtml = `<b>${labels.example}:</b> ${renderText(page.example.text, subjectId)}`;
  const exercises = page.exercises.map(({ text, items, image }, index) => {
    const listHtml = items
      ? `<ul>${items.map((item) => `<li>${renderText(item, subjectId)}</li>`).join('')}</ul>`
      : '';
    return `<section class="exercise"><div data-region>
      <b class="number">${formatNumber(index + 1, language)}</b>
      ${renderContent(renderText(text, subjectId) + listHtml, image, subjectId)}
    </div></section>`;
  });
  return `<article dir="${getBookDirection(subjectId)}" style="--color: ${SUBJECT_COLORS[subjectId]}">
    <h1>${renderText(page.title, subjectId)}</h1>
    <main>
      <section class="rule" data-region><b>${labels.explain}:</b> ${renderText(page.rule, subjectId)}</section>
      <section class="example" data-region>${renderContent(exampleHtml, page.example.image, subjectId)}</section>
      ${exercises.join('')}
    </main>
    <footer><span>${labels.notice}</span><span>${labels.grade} ${formatNumber(grade, language)}</span></footer>
  </article>`;
}
