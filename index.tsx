import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { registerRootComponent } from 'expo';

import { App } from './src/app';
import {
  createAndroidAlarmServices,
  createIosAlarmServices,
} from './src/services/native/alarmServices';
import { poseCamera } from './src/services/native/poseCamera';
import type { Services } from './src/services/services';
import { systemClock } from './src/services/systemClock';

const alarmServices =
  Platform.OS === 'android'
    ? createAndroidAlarmServices()
    : createIosAlarmServices(systemClock);

const services: Services = { ...alarmServices, poseCamera, clock: systemClock };

function Root(): ReactNode {
  return <App services={services} />;
}

registerRootComponent(Root);
