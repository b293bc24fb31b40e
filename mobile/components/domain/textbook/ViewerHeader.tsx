import type { ViewerPage } from '@sunbula/core';
import IconBook from '@tabler/icons-react-native/IconBook';
import IconX from '@tabler/icons-react-native/IconX';
import clsx from 'clsx';
import { memo } from 'react';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { useAnnouncement } from '@/lib/hooks/use-announcement';
import { useTranslation } from '@/lib/hooks/use-translation';

/** Larger header text would leave a small phone no room for the page. */
const MAX_FONT_SCALE = 1.3;

interface ViewerHeaderProps {
  title: string;
  page: ViewerPage;
  isLandscape: boolean;
  onClose(): void;
}

export const ViewerHeader = memo(function ViewerHeader({
  title,
  page,
  isLandscape,
  onClose,
}: ViewerHeaderProps) {
  const { t } = useTranslation();
  useAnnouncement(title);
  return (
    <View className={clsx('gap-2', isLandscape && 'flex-row items-center')}>
      <View className={clsx('flex-row items-center gap-3 px-2', isLandscape && 'flex-1')}>
        <IconButton
          testID="textbook-close"
          variant="viewer"
          icon={IconX}
          label={t('textbook.close')}
          onPress={onClose}
        />
        <View className="flex-1">
          <Text
            testID="textbook-title"
            role="heading"
            aria-live="polite"
            variant="label"
            color="white"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {title}
          </Text>
          {page.isSample && (
            <Text color="white" maxFontSizeMultiplier={MAX_FONT_SCALE} className="opacity-80">
              {t('textbook.sample')}
            </Text>
          )}
        </View>
      </View>
      {page.isSample && page.printedPage !== null && (
        <View
          testID="textbook-printed-page"
          className={clsx(
            'flex-row items-center justify-center gap-2 rounded-md bg-viewer-control px-3 py-1',
            isLandscape && 'max-w-[40%]',
          )}
        >
          <Icon icon={IconBook} color="highlight" size={22} />
          <Text variant="label" color="highlight" maxFontSizeMultiplier={MAX_FONT_SCALE} className="shrink">
            {t('textbook.openPrintedPage', { page: page.printedPage })}
          </Text>
        </View>
      )}
    </View>
  );
});
