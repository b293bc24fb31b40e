import { getBookDirection } from '@sunbula/core';
import { toSvgMarkup } from '../pictures/draw-picture';
import { createRange, type Drawing } from '../pictures/svg';
import { drawWidePicture, renderText, SUBJECT_COLORS, TEXT_STYLE_SHEET } from '../rendering/html';
import type { VideoRequest } from './video-file-name';

export const VIDEO_SIZE = { width: 1280, height: 720 };
/** The silence before and after each slide's clip. */
export const SLIDE_PADDING_MS = { before: 400, after: 900 };
const MAX_REVEAL_COUNT = 5;
/** The picture and then the caption are complete within this fraction of the clip. */
const BUILD_UP_FRACTION = 0.55;

export const SLIDE_STYLE_SHEET = `${TEXT_STYLE_SHEET}
  article { display: flex; flex-direction: column; height: 100vh; background: #fff }
  header { display: flex; align-items: center; gap: 14px; height: 76px; padding: 0 40px; background: var(--color) }
  h1 { flex: 1; overflow: hidden; color: #fff; font-size: 40px; white-space: nowrap; text-overflow: ellipsis }
  i { width: 44px; height: 14px; border-radius: 7px; background: #fff }
  figure { flex: 1; min-height: 0; display: flex; align-items: center; padding: 16px 56px }
  figure > svg { width: 100%; height: 100% }
  figure.emoji > svg { height: 82% }
  .caption { display: grid; place-items: center; height: 170px; padding: 0 40px; line-height: 1.65; font-weight: 700;
    text-align: center; background: color-mix(in srgb, var(--color) 10%, white) }
  header + .caption { flex: 1 }
`;

export interface Frame {
  html: string;
  durationMs: number;
}

/** Lists the number of visible elements at each stage of the picture. */
function listRevealCounts({ elements, initialElementCount = elements.length }: Drawing): number[] {
  const hiddenCount = elements.length - initialElementCount;
  const revealCount = Math.min(hiddenCount, MAX_REVEAL_COUNT);
  return createRange(revealCount + 1).map(
    (index) => initialElementCount + Math.ceil((index * hiddenCount) / Math.max(revealCount, 1)),
  );
}

/** Returns the still frames of each slide; together they last as long as its padded clip. */
export function listFrames({ lesson, slides, clips }: VideoRequest): Frame[] {
  const { subjectId, title } = lesson;
  return slides.flatMap(({ image, caption, explain }, slideIndex) => {
    const drawing = image && drawWidePicture(image, subjectId);
    const revealCounts = drawing ? listRevealCounts(drawing) : [];
    const stages = [
      ...revealCounts.map((elementCount) => ({ elementCount, hasCaption: false })),
      { elementCount: Infinity, hasCaption: true },
    ];
    const clipDurationMs = clips[slideIndex]?.durationMs ?? 0;
    const stageDurationMs = Math.round(
      (SLIDE_PADDING_MS.before + BUILD_UP_FRACTION * clipDurationMs) / stages.length,
    );
    const slideDurationMs = SLIDE_PADDING_MS.before + clipDurationMs + SLIDE_PADDING_MS.after;
    const progressHtml = slides.map(
      (_, index) => `<i style="opacity: ${index <= slideIndex ? 1 : 0.35}"></i>`,
    );

    return stages.map(({ elementCount, hasCaption }) => {
      const svgMarkup =
        drawing && toSvgMarkup({ ...drawing, elements: drawing.elements.slice(0, elementCount) });
      return {
        durationMs: hasCaption ? slideDurationMs - revealCounts.length * stageDurationMs : stageDurationMs,
        html: `<article dir="${getBookDirection(subjectId)}" style="--color: ${SUBJECT_COLORS[subjectId]}">
          <header><h1>${renderText(title, subjectId)}</h1>${progressHtml.join('')}</header>
          ${image ? `<figure class="${image.type}">${svgMarkup}</figure>` : ''}
          <div class="caption">${hasCaption ? renderText(caption ?? explain.display, subjectId) : ''}</div>
        </article>`,
      };
    });
  });
}
