import { useCallback, useState, type ReactNode } from 'react';
import { Keyboard, KeyboardAvoidingView, StyleSheet, View } from 'react-native';

import { LIMITED_FONT_SCALE, spacing } from '../../../config/theme';
import type { OptionalMission } from '../../../domain/alarm/mission';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { DeleteAlarmDialog } from '../../components/DeleteAlarmDialog';
import { PermissionBanner } from '../../components/PermissionBanner';
import { Screen } from '../../components/Screen';
import { ScrollColumn } from '../../components/ScrollColumn';
import { TextButton } from '../../components/TextButton';
import { Touchable } from '../../components/Touchable';
import type { PageProps } from '../../routes';
import { MissionListCard } from './MissionListCard';
import { MissionSheet } from './MissionSheet';
import { OptionsCard } from './OptionsCard';
import { ScheduleCard } from './ScheduleCard';
import { useAlarmEditor } from './useAlarmEditor';
import { useKeyboardScroll } from './useKeyboardScroll';

/** Creates an alarm, or edits the one named by the route. */
export function AlarmEditorPage({
  route,
  navigation,
}: PageProps<'AlarmEditor'>): ReactNode {
  const editor = useAlarmEditor(route.params?.alarmId);
  const { savedAlarm, draft, updateDraft } = editor;
  const { scrollViewRef, measureTarget, revealTarget } = useKeyboardScroll();
  /** The index of the mission that the sheet edits, or `missions.length` for a new one. */
  const [sheetIndex, setSheetIndex] = useState<number>();
  const [isDeleteDialogOpen, setIsDeleteDialogOpen] = useState(false);

  const closeSheet = useCallback(() => setSheetIndex(undefined), []);

  function openSheet(index: number): void {
    Keyboard.dismiss();
    setSheetIndex(index);
  }

  function storeMission(index: number, mission: OptionalMission): void {
    const missions = [...draft.missions];
    missions[index] = mission;
    updateDraft({ missions });
  }

  return (
    <>
      <View style={styles.page} aria-hidden={sheetIndex !== undefined}>
        <Screen>
          <View style={styles.header}>
            <Touchable
              onPress={navigation.goBack}
              disabled={editor.isSaving}
              style={styles.headerSide}
            >
              <AppText
                color="secondary"
                maxFontSizeMultiplier={LIMITED_FONT_SCALE}
              >
                Cancel
              </AppText>
            </Touchable>
            <AppText
              variant="button"
              role="heading"
              maxFontSizeMultiplier={LIMITED_FONT_SCALE}
            >
              {savedAlarm ? 'Edit alarm' : 'New alarm'}
            </AppText>
            <View style={styles.headerSide} />
          </View>
          <KeyboardAvoidingView behavior="padding" style={styles.form}>
            <ScrollColumn ref={scrollViewRef} onLayout={revealTarget}>
              <PermissionBanner />
              <ScheduleCard draft={draft} onChange={updateDraft} />
              <MissionListCard
                missions={draft.missions}
                onChange={(missions) => updateDraft({ missions })}
                onEdit={openSheet}
              />
              <View onLayout={measureTarget}>
                <OptionsCard draft={draft} onChange={updateDraft} />
              </View>
              {savedAlarm && (
                <Card hasRows>
                  <TextButton
                    icon="trash"
                    color="error"
                    label="Delete alarm"
                    onPress={() => setIsDeleteDialogOpen(true)}
                  />
                </Card>
              )}
            </ScrollColumn>
            <Button
              label={editor.isSaving ? 'Saving…' : 'Save'}
              isDisabled={editor.isSaving}
              onPress={editor.saveDraft}
            />
          </KeyboardAvoidingView>
        </Screen>
      </View>

      {sheetIndex !== undefined && (
        <MissionSheet
          initialMission={draft.missions[sheetIndex]}
          onConfirm={(mission) => storeMission(sheetIndex, mission)}
          onClose={closeSheet}
        />
      )}
      {isDeleteDialogOpen && savedAlarm && (
        <DeleteAlarmDialog
          alarm={savedAlarm}
          onClose={() => setIsDeleteDialogOpen(false)}
          onDeleted={editor.closeEditor}
        />
      )}
      {editor.isConfirmingDiscard && (
        <ConfirmDialog
          title="Discard changes?"
          message="Your changes aren’t saved yet."
          confirmLabel="Discard"
          cancelLabel="Keep editing"
          onConfirm={editor.closeEditor}
          onCancel={editor.resumeEditing}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: -spacing.sm,
  },
  headerSide: { flex: 1, justifyContent: 'center' },
  form: { flex: 1, gap: spacing.sm },
});
