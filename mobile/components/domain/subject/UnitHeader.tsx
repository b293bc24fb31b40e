import { Text } from '@/components/ui/Text';
import { TitleText } from '@/components/ui/TitleText';
import { View } from '@/components/ui/View';
import { useTranslation } from '@/lib/hooks/use-translation';
import type { UnitItem } from '@/lib/subject/list-items';
import { UnitDownloadButton } from '../downloads/UnitDownloadButton';

/** Every heading names its semester, because the list can open at any unit. */
export function UnitHeader({ item: { semester, unit, unitTitle, lessons } }: { item: UnitItem }) {
  const { t } = useTranslation();
  return (
    <View className="mt-1 flex-row items-center gap-2">
      <View className="flex-1">
        <Text color="muted">{t('home.semester', { context: String(semester) })}</Text>
        <TitleText role="heading" variant="heading" text={unitTitle ?? t('home.unit', { value: unit })} />
      </View>
      <UnitDownloadButton lessons={lessons} />
    </View>
  );
}
