import IconChevronDown from '@tabler/icons-react-native/IconChevronDown';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { useTranslation } from '@/lib/hooks/use-translation';

/** Shows the first `initialCount` of `children` and a button for the rest. */
export function ExpandableList({ initialCount, children }: { initialCount: number; children: ReactNode[] }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      {isExpanded ? children : children.slice(0, initialCount)}
      {!isExpanded && children.length > initialCount && (
        <Button
          variant="link"
          icon={IconChevronDown}
          label={t('dashboard.showMore')}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
}
