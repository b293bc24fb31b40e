import type { QuestionItem } from '@sunbula/core';
import { ContentText } from '../../content/ContentText';
import { PictureView } from '../../content/picture/PictureView';

/** An item's picture and text at their smallest. An item that has neither shows `label`. */
export function ItemContent({
  item: { picture, image, text },
  label,
}: {
  item: QuestionItem;
  label: string;
}) {
  const shownText = text ?? ((picture ?? image) ? undefined : label);
  return (
    <>
      <PictureView
        picture={picture}
        image={image}
        layout="compact"
        maxHeight={44}
        isDecorative
        className="my-1 w-12 rounded-sm bg-white"
      />
      {shownText ? (
        <ContentText text={shownText} isNarrow isCentered maxFontSizeMultiplier={1.2} className="shrink" />
      ) : null}
    </>
  );
}
