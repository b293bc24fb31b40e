import { toTextbookNotation, type Language } from '@sunbula/core';
import { getEmojiName } from './emoji';
import { isOperator, type Picture } from './parse-picture';

function describeEmoji(symbols: string[], language: Language): string {
  const runs: { symbol: string; count: number }[] = [];
  for (const symbol of symbols) {
    const run = runs.at(-1);
    if (run?.symbol === symbol) run.count++;
    else runs.push({ symbol, count: 1 });
  }
  return runs
    .map(({ symbol, count }) => {
      const name = isOperator(symbol) ? symbol : getEmojiName(symbol, language);
      return count > 1 ? `${name} (${count})` : name;
    })
    .join(language === 'ar' ? '، ' : ', ');
}

function describeWithWesternDigits(picture: Picture, language: Language): string {
  switch (picture.type) {
    case 'emoji':
      return describeEmoji(picture.groups.flat(), language);
    case 'blocks':
    case 'places':
      return picture.digits;
    case 'line':
      return [picture.min, ...picture.marks, picture.max].join(' … ');
    case 'fraction':
      return `${picture.numerator}/${picture.denominator}`;
    case 'array':
      return `${picture.rowCount} × ${picture.columnCount}`;
    case 'column':
      return picture.operands.join(` ${picture.operator} `) + (picture.result ? ` = ${picture.result}` : '');
    case 'bars':
      return picture.bars.map(({ emoji, value }) => `${getEmojiName(emoji, language)} (${value})`).join(' ');
    case 'svg':
      return picture.name.replaceAll('-', ' ');
  }
}

/** Returns the screen-reader label of an item that has only a picture. */
export function describePicture(picture: Picture, language: Language): string {
  const description = describeWithWesternDigits(picture, language);
  return language === 'ar' ? toTextbookNotation(description) : description;
}
