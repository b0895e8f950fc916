import { useEffect, type ReactNode } from 'react';
import { useIsFocused } from '@react-navigation/native';
import { useAudioPlayer } from 'expo-audio';

import { SOUNDS } from '../../config/sounds';
import { SOUND_IDS, type SoundId } from '../../domain/alarm/alarm';
import { configureAudioMode } from '../../services/loopPlayer';
import { PickerRow } from './PickerRow';
import { showErrorToast } from './toasts';

type Props = { value: SoundId; onChange: (soundId: SoundId) => void };

/** Selects an alarm sound, and plays the selection once. */
export function SoundPickerRow({ value, onChange }: Props): ReactNode {
  const player = useAudioPlayer();
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!isFocused && player.playing) player.pause();
  }, [isFocused, player]);

  async function previewSound(soundId: SoundId): Promise<void> {
    await configureAudioMode();
    player.replace(SOUNDS[soundId].asset);
    player.play();
  }

  function selectSound(soundId: SoundId): void {
    onChange(soundId);
    previewSound(soundId).catch(() => showErrorToast('ringerFailed'));
  }

  return (
    <PickerRow
      label="Sound"
      value={value}
      options={SOUND_IDS}
      getOptionName={(soundId) => SOUNDS[soundId].name}
      onChange={selectSound}
    />
  );
}
