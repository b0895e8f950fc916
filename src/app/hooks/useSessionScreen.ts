import type { OpenSession } from '../../domain/session/session';
import { selectActiveSession } from '../../state/sessionStore';
import { useSessionStore } from '../context/RuntimeContext';
import { useAndroidBackButton } from './useAndroidBackButton';
import { useKeepScreenOn } from './useKeepScreenOn';

/** For the screens of an active session: returns it, keeps the display on and disables the back button. */
export function useSessionScreen(): OpenSession | undefined {
  useKeepScreenOn();
  useAndroidBackButton();
  return useSessionStore(selectActiveSession);
}
