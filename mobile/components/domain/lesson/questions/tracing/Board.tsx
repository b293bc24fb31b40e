import type { GlyphModel } from '@sunbula/core';
import clsx from 'clsx';
import type { PropsWithChildren } from 'react';
import { DirectionView } from '@/components/layout/DirectionView';
import { View } from '@/components/ui/View';
import { useTranslation } from '@/lib/hooks/use-translation';
import type { Verdict } from '@/lib/lesson/feedback';
import { appendVerdict } from '../../feedback/append-verdict';
import { VerdictBadge } from '../../feedback/VerdictMark';
import { RuledLines } from './BoardLayers';

const BORDER_CLASSES = { correct: 'border-success-border', incorrect: 'border-danger-border' };

interface BoardProps extends PropsWithChildren {
  glyph: string;
  model: GlyphModel;
  size: number;
  verdict?: Verdict;
}

export function Board({ glyph, model, size, verdict, children }: BoardProps) {
  const { t } = useTranslation();
  return (
    <DirectionView
      accessible
      role="img"
      aria-label={appendVerdict(t('questions.tracing.board', { glyph }), verdict, t)}
      direction="ltr"
      className={clsx(
        'self-center overflow-hidden rounded-xl border-2 bg-card',
        verdict ? BORDER_CLASSES[verdict] : 'border-border',
      )}
    >
      <View style={{ width: size, height: size }}>
        <RuledLines model={model} />
        {children}
      </View>
      {verdict && <VerdictBadge verdict={verdict} />}
    </DirectionView>
  );
}
