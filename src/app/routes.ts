import { useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { OptionalMission } from '../domain/alarm/mission';

export type RouteParams = {
  FirstLaunch: undefined;
  Home: undefined;
  Alarms: undefined;
  Stats: undefined;
  Settings: undefined;
  AlarmEditor: { alarmId: string } | undefined;
  Practice: { mission: OptionalMission };
  Ringing: undefined;
  Snoozed: undefined;
  MissionRunner: undefined;
  Completion: undefined;
};

export type PageProps<Name extends keyof RouteParams> = NativeStackScreenProps<
  RouteParams,
  Name
>;

export function useAppNavigation(): NativeStackNavigationProp<RouteParams> {
  return useNavigation<NativeStackNavigationProp<RouteParams>>();
}
