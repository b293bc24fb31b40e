import IconBulb from '@tabler/icons-react-native/IconBulb';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { useTranslation } from '@/lib/hooks/use-translation';
import { useWidthClass } from '@/lib/hooks/use-width-class';

export function ReviewButton({ onPress }: { onPress(): void }) {
  const { t } = useTranslation();
  const Control = useWidthClass() === 'narrow' ? IconButton : Button;
  return (
    <Control
      testID="review-button"
      variant="gold"
      isPill
      icon={IconBulb}
      label={t('activity.review')}
      onPress={onPress}
    />
  );
}
