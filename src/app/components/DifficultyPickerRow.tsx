import type { ReactNode } from 'react';

import { DIFFICULTY_NAMES } from '../../config/missions';
import { DIFFICULTIES, type Difficulty } from '../../domain/alarm/mission';
import { PickerRow } from './PickerRow';

type Props = {
  label: string;
  value: Difficulty;
  onChange: (difficulty: Difficulty) => void;
};

/** Selects a math difficulty. */
export function DifficultyPickerRow(props: Props): ReactNode {
  return (
    <PickerRow
      {...props}
      options={DIFFICULTIES}
      getOptionName={(option) => DIFFICULTY_NAMES[option]}
    />
  );
}
