import { useNavigation } from '@react-navigation/native';
import type { Activity } from '@sunbula/core';
import type { FamilyNavigation } from '../navigation/routes';
import { useSession } from '../store/session';

/** Returns a function that leaves the parent area, which locks it, for the child's Home or for `activity`. */
export function useOpenPupilArea(childId: string): (activity?: Activity) => void {
  const navigation = useNavigation();
  const selectChild = useSession((session) => session.selectChild);
  return (activity) => {
    selectChild(childId);
    const routes = [
      { name: 'ProfilePicker' as const },
      { name: 'Pupil' as const },
      ...(activity ? [{ name: 'Lesson' as const, params: activity }] : []),
    ];
    navigation.getParent<FamilyNavigation>().reset({ index: routes.length - 1, routes });
  };
}
