import { useKeepAwake } from 'expo-keep-awake';

import type { OpenSession } from '../../domain/session/session';
import { selectActiveSession } from '../../state/sessionStore';
import { useSessionStore } from '../context/RuntimeContext';
import { useAndroidBackButton } from './useAndroidBackButton';

/** For the screens of an active session: returns it, keeps the display on and disables the back button. */
export function useSessionScreen(): OpenSession | undefined {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useAndroidBackButton();
  return useSessionStore(selectActiveSession);
}
