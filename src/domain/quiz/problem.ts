export const LOGIC_KINDS = ['sequence', 'oddOneOut', 'trueFalse'] as const;
export type LogicKind = (typeof LOGIC_KINDS)[number];

export type Problem = {
  kind: 'math' | LogicKind;
  prompt: string;
  /** Absent for math, which is answered on the keypad. */
  choices?: string[];
  answer: string;
  seed: number;
  /** Equal for two problems that count as repeats of each other. */
  key: string;
};
