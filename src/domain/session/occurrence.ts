/** One firing of an alarm, as recorded by the native side. */
export type FiredOccurrence = {
  /** `<alarmId>@<scheduledAt>`. A session has the id of the occurrence that started it. */
  id: string;
  alarmId: string;
  /** The id that `AlarmScheduler.schedule` returned for the alarm that fired. */
  systemAlarmId: string;
  scheduledAt: number;
  rangAt: number;
  /** The time of the first `AlarmRinger.stopRinging` call that listed this occurrence. */
  stoppedAt?: number;
};
