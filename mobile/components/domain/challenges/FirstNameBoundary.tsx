import { findFocusedRoute, useNavigationState } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';

/** Unmounts a screen that shows first names while it is hidden behind the Challenges tab. */
export function FirstNameBoundary({ children }: PropsWithChildren) {
  const isChallengesFocused = useNavigationState((state) => findFocusedRoute(state)?.name === 'Challenges');
  return isChallengesFocused ? null : children;
}
