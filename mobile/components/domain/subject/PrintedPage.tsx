import { Text } from '@/components/ui/Text';
import { useTranslation } from '@/lib/hooks/use-translation';

/** A lesson's first page in the school book, in the colours of the textbook button. */
export function PrintedPage({ page }: { page: number | null }) {
  const { t } = useTranslation();
  if (page === null) return null;
  return (
    <Text
      testID="printed-page"
      color="gold-text"
      className="overflow-hidden rounded-sm bg-gold-background px-1.5"
    >
      {t('subject.page', { value: page })}
    </Text>
  );
}
