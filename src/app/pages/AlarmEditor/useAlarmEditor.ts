import { useCallback, useEffect, useState } from 'react';
import { usePreventRemove } from '@react-navigation/native';
import { nanoid } from 'nanoid/non-secure';

import type { Alarm } from '../../../domain/alarm/alarm';
import {
  convertAlarmToDraft,
  createAlarmDraft,
  type AlarmDraft,
} from '../../../domain/alarm/alarmDraft';
import { getNextOccurrence } from '../../../domain/alarm/nextOccurrence';
import { formatTimeUntil } from '../../../utils/formatTime';
import { showSuccessToast } from '../../components/toasts';
import { useRuntime } from '../../context/RuntimeContext';
import { useAppNavigation } from '../../routes';

type EditorStatus = 'editing' | 'saving' | 'confirmingDiscard' | 'closing';

type AlarmEditor = {
  /** The alarm as it was when the editor opened. Undefined for a new alarm. */
  savedAlarm?: Alarm;
  draft: AlarmDraft;
  isSaving: boolean;
  isConfirmingDiscard: boolean;
  updateDraft(changes: Partial<AlarmDraft>): void;
  saveDraft(): Promise<void>;
  resumeEditing(): void;
  /** Leaves without asking about unsaved changes. */
  closeEditor(): void;
};

/** Holds the draft, and asks before any navigation discards changes to it. */
export function useAlarmEditor(alarmId: string | undefined): AlarmEditor {
  const navigation = useAppNavigation();
  const { alarmStore, settingsStore, services } = useRuntime();
  const [savedAlarm] = useState(() =>
    alarmStore.getState().alarms.find(({ id }) => id === alarmId),
  );
  const [initialDraft] = useState(() =>
    savedAlarm
      ? convertAlarmToDraft(savedAlarm)
      : createAlarmDraft(nanoid(), settingsStore.getState().settings),
  );
  const [draft, setDraft] = useState(initialDraft);
  const [status, setStatus] = useState<EditorStatus>('editing');

  usePreventRemove(draft !== initialDraft && status !== 'closing', () => {
    if (status === 'editing') setStatus('confirmingDiscard');
  });

  // Navigates after the render that lifts `usePreventRemove`.
  useEffect(() => {
    if (status === 'closing') navigation.goBack();
  }, [status, navigation]);

  // Stable, so that typing a label does not render the time wheels again.
  const updateDraft = useCallback(
    (changes: Partial<AlarmDraft>) => {
      // A change made while saving would appear on screen but not be saved.
      if (status === 'editing') {
        setDraft((current) => ({ ...current, ...changes }));
      }
    },
    [status],
  );

  async function saveDraft(): Promise<void> {
    setStatus('saving');
    const isSaved = await alarmStore.getState().saveAlarm(draft);
    setStatus(isSaved ? 'closing' : 'editing');
    if (isSaved) {
      const now = services.clock.getNow();
      showSuccessToast(
        `Alarm set. Rings in ${formatTimeUntil(getNextOccurrence(draft, new Date(now)), now)}.`,
      );
    }
  }

  return {
    savedAlarm,
    draft,
    isSaving: status === 'saving',
    isConfirmingDiscard: status === 'confirmingDiscard',
    updateDraft,
    saveDraft,
    resumeEditing: () => setStatus('editing'),
    closeEditor: () => setStatus('closing'),
  };
}
