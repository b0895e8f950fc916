import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE } from '../../../config/theme';
import {
  COUNT_RANGES,
  createDefaultMission,
  type OptionalMission,
} from '../../../domain/alarm/mission';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Divider } from '../../components/Card';
import { DifficultyPickerRow } from '../../components/DifficultyPickerRow';
import { ScrollColumn } from '../../components/ScrollColumn';
import { showErrorToast } from '../../components/toasts';
import { useRuntime, useSettingsStore } from '../../context/RuntimeContext';
import { useAppNavigation } from '../../routes';
import { BottomSheet } from './BottomSheet';
import { MissionSample } from './MissionSample';
import { MissionTypePicker } from './MissionTypePicker';
import { StepperRow } from './StepperRow';

const COUNT_LABELS = { math: 'Problems', logic: 'Questions', pushups: 'Reps' };

const DESCRIPTIONS = {
  logic: 'Sequences, odd one out, true or false.',
  pushups: 'Nothing is recorded or sent.',
};

type Props = {
  /** The mission to edit. Without it, the sheet adds one. */
  initialMission?: OptionalMission;
  onConfirm: (mission: OptionalMission) => void;
  onClose: () => void;
};

/** Configures one mission. */
export function MissionSheet({
  initialMission,
  onConfirm,
  onClose,
}: Props): ReactNode {
  const navigation = useAppNavigation();
  const { poseCamera } = useRuntime().services;
  const defaultDifficulty = useSettingsStore(
    (state) => state.settings.defaultDifficulty,
  );
  const [isOpen, setIsOpen] = useState(true);
  const [mission, setMission] = useState(
    initialMission ?? createDefaultMission('math', defaultDifficulty),
  );

  /** This is the only camera prompt, so none appears while an alarm rings. */
  async function requestCameraIfNeeded(): Promise<boolean> {
    return (
      mission.type !== 'pushups' ||
      poseCamera.requestPermission().catch(() => false)
    );
  }

  async function confirmMission(): Promise<void> {
    onConfirm(mission);
    setIsOpen(false);
    if (!(await requestCameraIfNeeded())) showErrorToast('cameraDenied');
  }

  async function startPractice(): Promise<void> {
    await requestCameraIfNeeded();
    navigation.navigate('Practice', { mission });
  }

  return (
    <BottomSheet
      title={initialMission ? 'Edit mission' : 'Add a mission'}
      isOpen={isOpen}
      onRequestClose={() => setIsOpen(false)}
      onClosed={onClose}
    >
      <ScrollColumn>
        <MissionTypePicker
          value={mission.type}
          onChange={(type) =>
            setMission(createDefaultMission(type, defaultDifficulty))
          }
        />
        <View>
          {/* Every type has a first row, so the tiles stay where they are. */}
          {mission.type === 'math' ? (
            <DifficultyPickerRow
              label="Difficulty"
              value={mission.difficulty ?? defaultDifficulty}
              onChange={(difficulty) => setMission({ ...mission, difficulty })}
            />
          ) : (
            <View style={styles.description}>
              <AppText color="secondary">{DESCRIPTIONS[mission.type]}</AppText>
            </View>
          )}
          <Divider />
          <StepperRow
            label={COUNT_LABELS[mission.type]}
            value={mission.count}
            range={COUNT_RANGES[mission.type]}
            onChange={(count) => setMission({ ...mission, count })}
          />
        </View>
        <MissionSample mission={mission} onTry={startPractice} />
      </ScrollColumn>
      <Button
        label={initialMission ? 'Save mission' : 'Add mission'}
        onPress={confirmMission}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  description: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
