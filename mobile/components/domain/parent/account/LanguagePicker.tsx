import { languageSchema } from '@sunbula/core';
import IconCheck from '@tabler/icons-react-native/IconCheck';
import { FormField } from '@/components/forms/FormField';
import { Button } from '@/components/ui/Button';
import { View } from '@/components/ui/View';
import { useTranslation } from '@/lib/hooks/use-translation';
import { setLanguage, useLanguage } from '@/lib/store/preferences';

export function LanguagePicker() {
  const { t } = useTranslation();
  const currentLanguage = useLanguage();
  return (
    <FormField label={t('account.language')} hint={t('account.languageHint')}>
      <View role="radiogroup" aria-label={t('account.language')} className="flex-row flex-wrap gap-3">
        {languageSchema.options.map((language) => {
          const isSelected = language === currentLanguage;
          return (
            <Button
              key={language}
              testID={`language-${language}`}
              role="radio"
              aria-checked={isSelected}
              variant={isSelected ? 'primary' : 'outline'}
              icon={isSelected ? IconCheck : undefined}
              label={t(`account.languages.${language}`)}
              onPress={() => setLanguage(language)}
              className="grow"
            />
          );
        })}
      </View>
    </FormField>
  );
}
