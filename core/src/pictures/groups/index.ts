import { parseInteger, parseOptionalEmoji, type PictureKind } from '../arguments';
import { createRange, getCenter } from '../geometry';
import { drawCounter, getCellBox, joinDescriptions } from '../marks';
import { COLORS, GOLD } from '../palette';

const [PADDING, GAP] = [5, 8];

export const groups: PictureKind = {
  examples: ['groups 3 4 🍊', 'groups 4 3 rest 2', 'groups 7 9'],
  options: ['rest'],
  draw(input, canvas) {
    const [groupText, itemText, emojiText] = input.requireWords(2, 3);
    const groupCount = parseInteger(groupText, 'the group count', 1, 10);
    const itemCount = parseInteger(itemText, 'the size of a group', 0, 10);
    const restCount = input.getInteger('rest', 0, 0, itemCount);
    const emoji = parseOptionalEmoji(emojiText);
    const counts = [...createRange(groupCount).map(() => itemCount), ...(restCount ? [restCount] : [])];
    const columnCount = Math.ceil(Math.sqrt(itemCount || 1));
    const groupsPerRow = Math.ceil(
      counts.length / Math.ceil(counts.length / (canvas.isCompact ? 2 : columnCount > 2 ? 4 : 5)),
    );
    const size = Math.min(40, (canvas.width / groupsPerRow - GAP - 2 * PADDING) / columnCount);
    const width = columnCount * size + 2 * PADDING;
    const height = Math.ceil((itemCount || 1) / columnCount) * size + 2 * PADDING;

    for (const [groupIndex, count] of counts.entries()) {
      canvas.stage = groupIndex;
      const box = {
        ...getCellBox(canvas, groupIndex, groupsPerRow, width + GAP, height + GAP),
        width,
        height,
      };
      if (groupIndex < groupCount)
        canvas.addRectangle(box, { fill: COLORS.surface, stroke: GOLD.stroke }, 12);
      const startX = getCenter(box)[0] - (canvas.directionSign * columnCount * size) / 2;
      for (const index of createRange(count)) {
        const [x, y] = getCenter(getCellBox(canvas, index, columnCount, size));
        drawCounter(canvas, emoji, [startX + x, box.y + PADDING + y], size);
      }
      canvas.addRegion(groupIndex + 1, `${canvas.selectText('المجموعة', 'group')} ${groupIndex + 1}`, box);
    }
    return joinDescriptions(canvas, [
      canvas.selectText(
        `المجموعات (${groupCount})، في كل منها (${itemCount})`,
        `${groupCount} groups of ${itemCount}`,
      ),
      emoji && canvas.getEmojiName(emoji),
      restCount > 0 && canvas.selectText(`والباقي ${restCount}`, `${restCount} left over`),
    ]);
  },
};
