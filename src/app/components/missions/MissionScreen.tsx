import type { ReactNode } from 'react';

import { LIMITED_FONT_SCALE } from '../../../config/theme';
import type { MissionProgress } from '../../../domain/session/missionProgress';
import { MaxFontScaleContext } from '../AppText';
import { Screen } from '../Screen';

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
  return (
    <Screen
      phase={completedRatio > 0 ? 'dawn' : 'night'}
      // A quiz has its keys at the bottom, so the sun rises above them.
      horizonRatio={kind === 'quiz' ? 0.59 : 0.83}
      sunElevation={completedRatio}
    >
      <MaxFontScaleContext value={LIMITED_FONT_SCALE}>
        {children}
      </MaxFontScaleContext>
    </Screen>
  );
}
