import { getBookDirection } from '@sunbula/core';
import { listAdjacentPairs, listStageStartsMs, type Drawing } from '@sunbula/core/pictures';
import { listCuesMs } from '../compile/compile-narration';
import { omitEmojiBesideVerse } from '../lesson-file/quran';
import { drawEmbeddedPicture, PICTURE_STYLE_SHEET, renderDrawing } from '../pictures/render-picture';
import { renderText, SUBJECT_COLORS, TEXT_STYLE_SHEET } from '../rendering/html';
import type { VideoRequest } from './video-file-name';

export const VIDEO_SIZE = { width: 1280, height: 720 };
/** The silence before and after each slide's clip. */
export const SLIDE_PADDING_MS = { before: 400, after: 900 };
/** A taller picture has its caption beside it. */
const MAX_STACKED_PICTURE_HEIGHT = 160;
const MAX_PICTURE_SCALE = 3.4;

export const SLIDE_STYLE_SHEET = `${TEXT_STYLE_SHEET}${PICTURE_STYLE_SHEET}
  article { display: flex; flex-direction: column; height: 100vh; background: #fff }
  header { display: flex; align-items: center; gap: 14px; height: 76px; padding: 0 40px; background: var(--color) }
  h1 { flex: 1; overflow: hidden; color: #fff; font-size: 40px; white-space: nowrap; text-overflow: ellipsis }
  i { width: 44px; height: 14px; border-radius: 7px; background: #fff }
  figure { flex: 1; min-height: 0; display: grid; place-items: center; margin: 16px 56px; container-type: size }
  .caption { display: grid; place-items: center; height: 170px; padding: 0 40px; line-height: 1.65; font-weight: 700;
    text-align: center; background: color-mix(in srgb, var(--color) 10%, white) }
  header + .caption { flex: 1 }
  article:has(.tall) { display: grid; grid-template: auto minmax(0, 1fr) / 1fr 400px }
  article:has(.tall) header { grid-column: span 2 }
  .tall + .caption { height: auto }
`;

export interface Frame {
  html: string;
  durationMs: number;
}

function getFigureWidth({ width, height }: Drawing): string {
  return `min(100cqw, ${(100 * width) / height}cqh, ${MAX_PICTURE_SCALE * width}px)`;
}

/** Returns the still frames of each slide, one per stage; together they last as long as its padded clip. */
export function listFrames({ lesson, slides, clips }: VideoRequest): Frame[] {
  const { subjectId, title } = lesson;
  return slides.flatMap((slide, slideIndex) => {
    const { caption, explain } = slide;
    const image = omitEmojiBesideVerse(slide);
    const clip = clips[slideIndex];
    if (!clip) throw new Error(`clips has no entry for slide ${slideIndex}`);
    const drawing = image && drawEmbeddedPicture(image, subjectId);
    const stageStartsMs = listStageStartsMs(listCuesMs(explain, clip) ?? [], drawing?.stageCount ?? 1);
    const boundariesMs = [
      -SLIDE_PADDING_MS.before,
      ...stageStartsMs.map((startMs) => Math.min(startMs, clip.durationMs)),
      clip.durationMs + SLIDE_PADDING_MS.after,
    ];
    const progressHtml = slides.map(
      (_, index) => `<i style="opacity: ${index <= slideIndex ? 1 : 0.35}"></i>`,
    );
    const frames = listAdjacentPairs(boundariesMs).map(([startMs, endMs], stage) => ({
      durationMs: endMs - startMs,
      html: `<article dir="${getBookDirection(subjectId)}" style="--color: ${SUBJECT_COLORS[subjectId]}">
        <header><h1>${renderText(title, subjectId)}</h1>${progressHtml.join('')}</header>
        ${drawing ? `<figure class="${drawing.height > MAX_STACKED_PICTURE_HEIGHT ? 'tall' : ''}">${renderDrawing(drawing, getFigureWidth(drawing), stage)}</figure>` : ''}
        <div class="caption">${renderText(caption ?? explain.display, subjectId)}</div>
      </article>`,
    }));
    return frames.filter(({ durationMs }) => durationMs > 0);
  });
}
