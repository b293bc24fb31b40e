import IconX from '@tabler/icons-react-native/IconX';
import type { PropsWithChildren } from 'react';
import { KeyboardAvoidingView, ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTranslation } from '@/lib/hooks/use-translation';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { View } from './View';

interface SheetProps extends PropsWithChildren {
  title: string;
  onClose(): void;
  testID?: string;
}

/** A bottom sheet, open while mounted. */
export function Sheet({ title, onClose, testID, children }: SheetProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  return (
    <Overlay label={title} onClose={onClose} isAnimated>
      <KeyboardAvoidingView behavior="padding" className="flex-1 flex-col-reverse bg-scrim">
        <View
          testID={testID}
          className="w-full max-w-content shrink self-center rounded-t-2xl bg-card"
          style={{ paddingBottom: insets.bottom }}
        >
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-3 p-4">
            <View className="flex-row items-center gap-3">
              <Text role="heading" variant="heading" className="flex-1">
                {title}
              </Text>
              <IconButton testID="sheet-close" icon={IconX} label={t('common.close')} onPress={onClose} />
            </View>
            {children}
          </ScrollView>
        </View>
        <Touchable aria-label={t('common.back')} onPress={onClose} className="min-h-16 grow" />
      </KeyboardAvoidingView>
    </Overlay>
  );
}
