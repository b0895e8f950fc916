import { useKeepAwake } from 'expo-keep-awake';

export function useKeepScreenOn(): void {
  // On Android, deactivation rejects if the activity is already destroyed.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
}
