import { useEffect, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';

import { showErrorToast } from '../app/components/toasts';
import { RuntimeContext } from '../app/context/RuntimeContext';
import type { Services } from '../services/services';
import { createRuntime } from '../state/runtime';
import { createStorage } from '../storage/storage';

type Props = { services: Services; children: ReactNode };

/** Creates the stores, and tells them when the app enters or leaves the foreground. */
export function RuntimeProvider({ services, children }: Props): ReactNode {
  const [runtime] = useState(() => {
    const storage = createStorage(AsyncStorage, showErrorToast);
    return {
      ...createRuntime({ ...services, storage, reportError: showErrorToast }),
      services,
    };
  });

  useEffect(() => {
    // `inactive` counts as foreground, so that a system alert does not restart a mission's timeouts.
    const stopRuntime = runtime.start(AppState.currentState !== 'background');
    const subscription = AppState.addEventListener('change', (appState) =>
      runtime.setForeground(appState !== 'background'),
    );
    return () => {
      subscription.remove();
      stopRuntime();
    };
  }, [runtime]);

  return <RuntimeContext value={runtime}>{children}</RuntimeContext>;
}
