import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/lib/hooks/use-announcement';

/** Tells a screen reader about a change away from its focus. It takes no space. */
export function StatusAnnouncement({ message }: { message: string }) {
  useAnnouncement(message);
  return (
    <Text aria-live="polite" className="native:hidden web:sr-only">
      {message}
    </Text>
  );
}
