import { useNavigation } from '@react-navigation/native';
import { useEffect, type PropsWithChildren } from 'react';
import type { FamilyNavigation } from '@/app/navigation/routes';
import { ActiveChildContext } from '@/lib/hooks/use-active-child';
import { useChildren } from '@/lib/queries/children';
import { useSession } from '@/lib/store/session';

/** Provides the selected child, and returns to the picker if another device deleted that child. */
export function ActiveChildProvider({ children }: PropsWithChildren) {
  const navigation = useNavigation<FamilyNavigation>();
  const activeChildId = useSession((session) => session.activeChildId);
  const child = useChildren().data?.find(({ id }) => id === activeChildId);
  useEffect(() => {
    if (!child) navigation.popTo('ProfilePicker');
  }, [child, navigation]);
  return child ? <ActiveChildContext value={child}>{children}</ActiveChildContext> : null;
}
