import type { AlarmRinger } from './alarmRinger';
import type { AlarmScheduler } from './alarmScheduler';
import type { Clock } from './clock';
import type { PoseCamera } from './poseCamera';

/** The platform dependencies that an entry point passes to `App`. */
export type Services = {
  alarmScheduler: AlarmScheduler;
  alarmRinger: AlarmRinger;
  poseCamera: PoseCamera;
  clock: Clock;
};
