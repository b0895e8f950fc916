const UNDELAYED_WRONG_ANSWER_COUNT = 2;
const DELAY_INCREMENT_MS = 2000;
const MAX_DELAY_MS = 10_000;

/** Returns how long submitting is disabled after a mission's `wrongAnswerCount`-th wrong answer. */
export function getSubmitDelayMs(wrongAnswerCount: number): number {
  const excessCount = Math.max(
    0,
    wrongAnswerCount - UNDELAYED_WRONG_ANSWER_COUNT,
  );
  return Math.min(excessCount * DELAY_INCREMENT_MS, MAX_DELAY_MS);
}
