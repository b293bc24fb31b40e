import IconBookOff from '@tabler/icons-react-native/IconBookOff';
import IconRefresh from '@tabler/icons-react-native/IconRefresh';
import IconWifiOff from '@tabler/icons-react-native/IconWifiOff';
import { useEffect, useRef, useState } from 'react';
import { ActivityIndicator, ScrollView } from 'react-native';
import { DirectionView } from '@/components/layout/DirectionView';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { useAnnouncement } from '@/lib/hooks/use-announcement';
import { useThemeColors } from '@/lib/hooks/use-theme-colors';
import { useTranslation } from '@/lib/hooks/use-translation';
import { useInterfaceDirection } from '@/lib/store/preferences';
import { useSyncStatus } from '@/lib/sync/hooks';

/** A cached page loads within this time, so its spinner never flashes. */
const SPINNER_DELAY_MS = 300;

export function PageSpinner() {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), SPINNER_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  if (!isVisible) return null;
  return (
    <View className="pointer-events-none absolute inset-0 items-center justify-center">
      <View testID="textbook-loading" className="rounded-full bg-scrim p-3">
        <ActivityIndicator size="large" color={colors.white} aria-label={t('common.loading')} />
      </View>
    </View>
  );
}

/** Replaces a page that failed to load, and retries by itself when the connection returns. */
export function PageError({ onRetry }: { onRetry(): void }) {
  const { t } = useTranslation();
  const { isOnline } = useSyncStatus();
  const direction = useInterfaceDirection();
  const message = t(isOnline ? 'textbook.loadFailed' : 'common.needsInternet');
  useAnnouncement(message);

  const wasOnlineRef = useRef(isOnline);
  useEffect(() => {
    if (isOnline && !wasOnlineRef.current) onRetry();
    wasOnlineRef.current = isOnline;
  }, [isOnline, onRetry]);

  return (
    <DirectionView testID="textbook-error" direction={direction} className="absolute inset-0">
      <ScrollView
        keyboardShouldPersistTaps="always"
        contentContainerClassName="grow items-center justify-center gap-3 p-4"
      >
        <Icon icon={isOnline ? IconBookOff : IconWifiOff} color="highlight" size={56} />
        <Text role="alert" variant="heading" color="white" isCentered>
          {message}
        </Text>
        <Button
          testID="textbook-retry"
          variant="gold"
          icon={IconRefresh}
          label={t('common.retry')}
          onPress={onRetry}
        />
      </ScrollView>
    </DirectionView>
  );
}
