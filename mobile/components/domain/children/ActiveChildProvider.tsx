import { useNavigation } from '@react-navigation/native';
import { useEffect, type PropsWithChildren } from 'react';
import type { FamilyNavigation } from '@/lib/navigation/routes';
import { ActiveChildContext } from '@/lib/hooks/use-active-child';
import { useChildren } from '@/lib/queries/children';
import { useServices } from '@/lib/services';
import { useSession } from '@/lib/store/session';

/** Provides the selected child, and returns to the picker if another device deleted that child. */
export function ActiveChildProvider({ children }: PropsWithChildren) {
  const navigation = useNavigation<FamilyNavigation>();
  const { detectDeletedChildren } = useServices();
  const activeChildId = useSession((session) => session.activeChildId);
  const child = useChildren().data?.find(({ id }) => id === activeChildId);
  useEffect(() => {
    if (child) return;
    if (activeChildId) void detectDeletedChildren();
    navigation.popTo('ProfilePicker');
  }, [child, activeChildId, detectDeletedChildren, navigation]);
  return child ? <ActiveChildContext value={child}>{children}</ActiveChildContext> : null;
}
