import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { LIMITED_FONT_SCALE } from '../../../config/theme';
import type { MissionProgress } from '../../../domain/session/missionProgress';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { MaxFontScaleContext } from '../AppText';
import { Screen } from '../Screen';

/** The sun is fully up only on the completion screen. */
const MAX_SUN_ELEVATION = 0.8;

/** In a shorter window, fully scaled feedback does not fit between the problem and the keys. */
const MIN_SCALED_QUIZ_HEIGHT = 660;
const SHORT_QUIZ_FONT_SCALE = 1.1;

type Props = {
  kind: MissionProgress['kind'];
  /** The fraction of the missions that is cleared. */
  completedRatio: number;
  children: ReactNode;
};

/** The non-scrolling screen of a mission. The sun rises as missions are cleared. */
export function MissionScreen({
  kind,
  completedRatio,
  children,
}: Props): ReactNode {
  const { height } = useWindowDimensions();
  const isShortScreen = useIsShortScreen();
  // A quiz has its keys at the bottom, so the sun rises above them.
  const hasKeys = kind === 'quiz' && completedRatio < 1;
  const raisedHorizonRatio = isShortScreen ? 0.55 : 0.59;
  return (
    <Screen
      phase={completedRatio > 0 ? 'dawn' : 'night'}
      horizonRatio={hasKeys ? raisedHorizonRatio : 0.83}
      sunElevation={completedRatio * MAX_SUN_ELEVATION}
    >
      <MaxFontScaleContext
        value={
          hasKeys && height < MIN_SCALED_QUIZ_HEIGHT
            ? SHORT_QUIZ_FONT_SCALE
            : LIMITED_FONT_SCALE
        }
      >
        {children}
      </MaxFontScaleContext>
    </Screen>
  );
}
