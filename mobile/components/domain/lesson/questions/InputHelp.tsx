import { Text } from '@/components/ui/Text';
import { getLanguageDirection } from '@/lib/hooks/use-direction';
import { useLanguage } from '@/lib/store/preferences';

/** Interface text inside a step, whose layout follows the content's direction instead. */
export function InputHelp({ text }: { text: string }) {
  return (
    <Text color="muted" isCentered direction={getLanguageDirection(useLanguage())}>
      {text}
    </Text>
  );
}
