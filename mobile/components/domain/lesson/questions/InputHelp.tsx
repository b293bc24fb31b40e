import { Text } from '@/components/ui/Text';
import { useInterfaceDirection } from '@/lib/store/preferences';

/** Interface text inside a step, whose layout follows the content's direction instead. */
export function InputHelp({ text }: { text: string }) {
  return (
    <Text color="muted" isCentered direction={useInterfaceDirection()}>
      {text}
    </Text>
  );
}
