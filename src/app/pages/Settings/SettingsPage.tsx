import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../config/theme';
import {
  BACKUP_DELAY_MS,
  VOLUME_RAMP_MS,
} from '../../../domain/session/timing';
import { AppText } from '../../components/AppText';
import { Card, Divider } from '../../components/Card';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { DifficultyPickerRow } from '../../components/DifficultyPickerRow';
import { ListRow } from '../../components/ListRow';
import { LoadStatusView } from '../../components/LoadStatusView';
import { ScrollColumn } from '../../components/ScrollColumn';
import { SoundPickerRow } from '../../components/SoundPickerRow';
import { TabScreen } from '../../components/TabScreen';
import { TextButton } from '../../components/TextButton';
import { showSuccessToast } from '../../components/toasts';
import { ToggleRow } from '../../components/Toggle';
import {
  useHistoryStore,
  useSettingsStore,
} from '../../context/RuntimeContext';

function Section({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactNode {
  return (
    <Card hasRows>
      <AppText
        variant="overline"
        color="accent"
        role="heading"
        style={styles.sectionTitle}
      >
        {title}
      </AppText>
      {children}
    </Card>
  );
}

/** The defaults for new alarms, the ringing options and history deletion. */
export function SettingsPage(): ReactNode {
  const { settings, loadStatus, updateSettings } = useSettingsStore(
    (state) => state,
  );
  const deleteHistory = useHistoryStore((state) => state.deleteHistory);
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  async function confirmDeletion(): Promise<void> {
    setIsDialogOpen(false);
    if (await deleteHistory()) showSuccessToast('History deleted.');
  }

  return (
    <TabScreen title="Settings">
      <ScrollColumn>
        <LoadStatusView loadStatus={loadStatus} dataName="settings">
          <Section title="New alarms">
            <DifficultyPickerRow
              label="Math difficulty"
              value={settings.defaultDifficulty}
              onChange={(defaultDifficulty) =>
                updateSettings({ defaultDifficulty })
              }
            />
            <Divider />
            <SoundPickerRow
              value={settings.defaultSoundId}
              onChange={(defaultSoundId) => updateSettings({ defaultSoundId })}
            />
          </Section>
          <Section title="Ringing">
            <ToggleRow
              label="Volume ramp"
              detail={`Starts softer, full volume in ${VOLUME_RAMP_MS / 1000} seconds`}
              isOn={settings.volumeRamp}
              onChange={(volumeRamp) => updateSettings({ volumeRamp })}
            />
            <Divider />
            <View accessible>
              <ListRow
                title="Backup alarm"
                detail="Rings again if the app is closed"
              >
                <AppText color="secondary">{BACKUP_DELAY_MS / 1000} s</AppText>
              </ListRow>
            </View>
          </Section>
        </LoadStatusView>
        <Card hasRows>
          <TextButton
            icon="trash"
            color="error"
            label="Delete all history"
            onPress={() => setIsDialogOpen(true)}
          />
        </Card>
      </ScrollColumn>
      {isDialogOpen && (
        <ConfirmDialog
          title="Delete all history?"
          message="Your mornings, streak and records will be gone for good. Your alarms and settings stay."
          confirmLabel="Delete"
          onConfirm={confirmDeletion}
          onCancel={() => setIsDialogOpen(false)}
        />
      )}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  sectionTitle: { marginTop: spacing.md, marginBottom: spacing.xs },
});
