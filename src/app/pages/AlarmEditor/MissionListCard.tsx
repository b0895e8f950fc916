import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { MISSION_ICONS, MISSION_NAMES } from '../../../config/missions';
import { spacing } from '../../../config/theme';
import {
  createMazeMission,
  MAX_MISSIONS_PER_ALARM,
  type OptionalMission,
} from '../../../domain/alarm/mission';
import { swapItems } from '../../../domain/arrays';
import { formatMissionDetail } from '../../../utils/formatMission';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { TextButton } from '../../components/TextButton';
import { Touchable } from '../../components/Touchable';

/** If large text leaves the summary less than this, the buttons wrap below it. */
const MIN_SUMMARY_WIDTH = 140;

type Props = {
  missions: OptionalMission[];
  onChange: (missions: OptionalMission[]) => void;
  /** Called with `missions.length` to add a mission. */
  onEdit: (index: number) => void;
};

/** The draft's missions, followed by the maze, which cannot be moved or removed. */
export function MissionListCard({
  missions,
  onChange,
  onEdit,
}: Props): ReactNode {
  const { fontScale } = useWindowDimensions();

  function renderMission(mission: OptionalMission, index: number): ReactNode {
    const name = MISSION_NAMES[mission.type];
    const direction = index === 0 ? 'down' : 'up';
    const targetIndex = index === 0 ? 1 : index - 1;
    // A removal changes every key, so the double-tap guard sees new controls.
    return (
      <View key={`${missions.length}/${index}`} style={styles.row}>
        <Touchable
          accessibilityHint="Edits this mission"
          onPress={() => onEdit(index)}
          style={[styles.summary, { flexBasis: MIN_SUMMARY_WIDTH * fontScale }]}
        >
          <ListRow
            icon={MISSION_ICONS[mission.type]}
            title={name}
            detail={formatMissionDetail(mission)}
          />
        </Touchable>
        <View style={styles.buttons}>
          {missions.length > 1 && (
            <IconButton
              icon={`arrow-${direction}`}
              label={`Move ${name} ${direction}`}
              onPress={() => onChange(swapItems(missions, index, targetIndex))}
            />
          )}
          <IconButton
            icon="close"
            label={`Remove ${name}`}
            onPress={() =>
              onChange(missions.filter((item) => item !== mission))
            }
          />
        </View>
      </View>
    );
  }

  return (
    <Card hasRows style={styles.card}>
      {missions.map(renderMission)}
      <View accessible>
        <ListRow
          icon={MISSION_ICONS.maze}
          title={MISSION_NAMES.maze}
          detail={`Always last · ${formatMissionDetail(createMazeMission(missions))}`}
        >
          <Icon name="lock-closed" color="secondary" />
        </ListRow>
      </View>
      {missions.length < MAX_MISSIONS_PER_ALARM ? (
        <TextButton
          icon="add-circle"
          label="Add mission"
          onPress={() => onEdit(missions.length)}
        />
      ) : (
        <AppText variant="caption" color="secondary" style={styles.limit}>
          An alarm can have up to {MAX_MISSIONS_PER_ALARM} missions.
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.sm },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    marginRight: -14,
  },
  summary: { flexGrow: 1, flexShrink: 1 },
  buttons: { flexDirection: 'row' },
  limit: { paddingVertical: spacing.sm },
});
