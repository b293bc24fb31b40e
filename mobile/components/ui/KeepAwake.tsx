import { useKeepAwake } from 'expo-keep-awake';

/** Suspends the screen timeout while mounted. A locked screen would pause the clip that is playing. */
export function KeepAwake() {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}
