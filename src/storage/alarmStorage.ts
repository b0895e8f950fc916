import type { AlarmWithMissions } from '../domain/alarm/alarm';
import { alarmsEntry, missionsEntry } from './entries';
import { serializeEntry, type Storage } from './storage';

/** Returns undefined if either read fails. */
export async function readAlarms(
  storage: Storage,
): Promise<AlarmWithMissions[] | undefined> {
  const [alarms, missions] = await Promise.all([
    storage.readEntry(alarmsEntry),
    storage.readEntry(missionsEntry),
  ]);
  if (!alarms || !missions) return undefined;

  return alarms.map((alarm) => ({
    ...alarm,
    missions: missions
      .filter(({ alarmId }) => alarmId === alarm.id)
      .sort((a, b) => a.order - b.order),
  }));
}

export function writeAlarms(
  storage: Storage,
  alarms: AlarmWithMissions[],
): void {
  const alarmRecords = alarms.map(({ missions, ...alarm }) => alarm);
  const missionRecords = alarms.flatMap(({ missions }) => missions);
  storage.writeEntries(
    serializeEntry(alarmsEntry, alarmRecords),
    serializeEntry(missionsEntry, missionRecords),
  );
}
