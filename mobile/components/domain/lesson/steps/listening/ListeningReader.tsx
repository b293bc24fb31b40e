import { memo } from 'react';
import { useStore } from 'zustand';
import { Column } from '@/components/layout/Column';
import { DirectionView } from '@/components/layout/DirectionView';
import { InterfaceView } from '@/components/layout/InterfaceView';
import { Notice } from '@/components/ui/Notice';
import { View } from '@/components/ui/View';
import { useDirection } from '@/lib/hooks/use-direction';
import { useTranslation } from '@/lib/hooks/use-translation';
import { ReaderContext, useAutoplay, useCreateReader } from '@/lib/listening/hooks';
import type { ReaderOptions } from '@/lib/listening/reader';
import { useAutoScroll } from '@/lib/listening/use-auto-scroll';
import { StepScrollView } from '../StepScrollView';
import { GlossaryCard } from './GlossaryCard';
import { ListenFirstPrompt } from './ListenFirstPrompt';
import { SentenceList } from './SentenceList';
import { TapHelp } from './TapHelp';
import { TextHeader } from './TextHeader';
import { TransportControls } from './TransportControls';

interface ListeningReaderProps extends ReaderOptions {
  /** The pager also mounts adjacent steps; only the displayed text has the `listening-*` test IDs. */
  isActive: boolean;
  /** Starts the text whenever it becomes the displayed one. */
  isAutoplay?: boolean;
}

/** A scrolling text above its pinned transport controls. */
export const ListeningReader = memo(function ListeningReader({
  isActive,
  isAutoplay,
  ...options
}: ListeningReaderProps) {
  const { t } = useTranslation();
  const direction = useDirection();
  const reader = useCreateReader(options);
  useAutoplay(reader, Boolean(isAutoplay && isActive));
  const isTextVisible = useStore(reader.store, (state) => state.isTextVisible);
  const { scrollViewRef, contentRef, scrollViewProps, revealView } = useAutoScroll();
  const { mediaUrl } = reader.step;
  // The glossary card replaces the notice, because a small screen has no height for both.
  const hasNotice = useStore(reader.store, ({ hasFailed, entry }) => (hasFailed || !mediaUrl) && !entry);

  return (
    <ReaderContext value={reader}>
      <InterfaceView className="flex-1 low:flex-row">
        <DirectionView direction={direction} className="flex-1">
          <StepScrollView ref={scrollViewRef} {...scrollViewProps}>
            <View ref={contentRef} collapsable={false} className="rounded-xl bg-card p-2">
              <TextHeader />
              {isTextVisible ? (
                <SentenceList isActive={isActive} revealView={revealView} />
              ) : (
                <ListenFirstPrompt />
              )}
            </View>
            {isTextVisible && <TapHelp />}
          </StepScrollView>
          {hasNotice && isActive && (
            <Column className="py-2">
              <Notice
                testID="listening-notice"
                tone="gold"
                message={t(mediaUrl ? 'player.audioFailed' : 'listening.noAudio')}
              />
            </Column>
          )}
          <GlossaryCard />
        </DirectionView>
        <DirectionView direction={direction} className="justify-center low:w-side low:px-1">
          <TransportControls isActive={isActive} />
        </DirectionView>
      </InterfaceView>
    </ReaderContext>
  );
});
