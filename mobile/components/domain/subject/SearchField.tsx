import IconSearch from '@tabler/icons-react-native/IconSearch';
import IconX from '@tabler/icons-react-native/IconX';
import type { PropsWithChildren } from 'react';
import { TextInput } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { View } from '@/components/ui/View';
import { useDirection } from '@/lib/hooks/use-direction';
import { useThemeColors } from '@/lib/hooks/use-theme-colors';
import { useTranslation } from '@/lib/hooks/use-translation';

const MAX_QUERY_LENGTH = 100;

interface SearchFieldProps extends PropsWithChildren {
  query: string;
  onChange(query: string): void;
}

/** `children` are controls beside the field. */
export function SearchField({ query, onChange, children }: SearchFieldProps) {
  const { t } = useTranslation();
  return (
    <View className="flex-row gap-2">
      <View className="flex-1 flex-row items-center rounded-2xl bg-card ps-3">
        <Icon icon={IconSearch} color="muted" size={22} />
        <TextInput
          testID="search-input"
          role="searchbox"
          aria-label={t('subject.search')}
          placeholder={t('subject.searchPlaceholder')}
          placeholderTextColor={useThemeColors().muted}
          enterKeyHint="search"
          autoComplete="off"
          autoCorrect={false}
          maxLength={MAX_QUERY_LENGTH}
          value={query}
          onChangeText={onChange}
          className="min-h-touch w-0 grow rounded-2xl px-2 font-regular text-body text-foreground web:placeholder-shown:text-muted"
          style={{ textAlign: useDirection() === 'rtl' ? 'right' : 'left' }}
        />
        {query !== '' && (
          <IconButton
            testID="search-clear"
            variant="link"
            icon={IconX}
            label={t('subject.clearSearch')}
            onPress={() => onChange('')}
          />
        )}
      </View>
      {children}
    </View>
  );
}
