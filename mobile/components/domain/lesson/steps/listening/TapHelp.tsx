import IconHandFinger from '@tabler/icons-react-native/IconHandFinger';
import { memo } from 'react';
import { InterfaceView } from '@/components/layout/InterfaceView';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useTranslation } from '@/lib/hooks/use-translation';
import { useReader, useReaderState } from '@/lib/listening/hooks';

export const TapHelp = memo(function TapHelp() {
  const { t } = useTranslation();
  const { step, timedDurationMs } = useReader();
  const isWordMode = useReaderState((state) => state.isWordMode);
  if (!step.mediaUrl || timedDurationMs === 0) return null;
  const helpKey = step.payload.sentences.some(({ words }) => words) ? 'wordHelp' : 'sentenceHelp';
  return (
    <InterfaceView className="flex-row items-center gap-2 px-2">
      <Icon icon={IconHandFinger} color="muted" />
      <Text color="muted" className="flex-1">
        {t(`listening.${isWordMode ? 'wordModeHelp' : helpKey}`)}
      </Text>
    </InterfaceView>
  );
});
