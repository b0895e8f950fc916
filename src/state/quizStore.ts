import { createStore, type StoreApi } from 'zustand/vanilla';

import { appendDigit } from '../domain/quiz/answerInput';
import type { Problem } from '../domain/quiz/problem';
import { submitQuizAnswer, type QuizState } from '../domain/quiz/quizState';
import { getSubmitDelayMs } from '../domain/quiz/submitDelay';
import type { QuizProgress } from '../domain/session/missionProgress';
import type { Clock } from '../services/clock';
import type { MissionActions } from './sessionStore';
import { createCountdown, createTimer } from './timers';

/** A new question's choices are disabled this long, so that a double tap cannot answer it. */
const CHOICE_LOCK_MS = 400;
const CORRECT_FEEDBACK_MS = 1500;

export type GradedAnswer = {
  problem: Problem;
  answer: string;
  isCorrect: boolean;
};

export type QuizStoreState = {
  quiz: QuizState;
  /** The digits typed on the keypad. */
  input: string;
  /** The answer that the feedback describes. */
  gradedAnswer?: GradedAnswer;
  submitDelaySec: number;
  areChoicesLocked: boolean;
  /** Starts the timers, and returns the function that cancels them. */
  start(): () => void;
  appendDigit(digit: string): void;
  deleteDigit(): void;
  submitInput(): void;
  submitChoice(choice: string): void;
};

export type QuizStore = StoreApi<QuizStoreState>;

/** Holds the input, feedback and timers of one math or logic mission while it is on screen. */
export function createQuizStore(
  clock: Clock,
  progress: QuizProgress,
  { updateProgress }: MissionActions,
): QuizStore {
  return createStore((set, get) => {
    const choiceLockTimer = createTimer(clock);
    const feedbackTimer = createTimer(clock);
    const submitCountdown = createCountdown(clock, (submitDelaySec) =>
      set({ submitDelaySec }),
    );

    function lockChoices(): void {
      set({ areChoicesLocked: true });
      choiceLockTimer.start(CHOICE_LOCK_MS, () =>
        set({ areChoicesLocked: false }),
      );
    }

    function submitAnswer(answer: string): void {
      const { quiz: previous, submitDelaySec } = get();
      if (submitDelaySec > 0) return;
      const quiz = submitQuizAnswer(previous, answer);
      if (quiz === previous) return;

      const isCorrect = quiz.solvedCount > previous.solvedCount;
      set({
        quiz,
        input: '',
        gradedAnswer: { problem: previous.problem, answer, isCorrect },
      });
      lockChoices();
      if (isCorrect) {
        feedbackTimer.start(CORRECT_FEEDBACK_MS, () =>
          set({ gradedAnswer: undefined }),
        );
      } else {
        feedbackTimer.cancel();
        submitCountdown.start(getSubmitDelayMs(quiz.wrongAnswerCount));
      }
      updateProgress({ ...progress, quiz });
    }

    return {
      quiz: progress.quiz,
      input: '',
      submitDelaySec: 0,
      areChoicesLocked: true,

      start() {
        lockChoices();
        return () => {
          choiceLockTimer.cancel();
          feedbackTimer.cancel();
          submitCountdown.cancel();
        };
      },

      appendDigit: (digit) => set({ input: appendDigit(get().input, digit) }),
      deleteDigit: () => set({ input: get().input.slice(0, -1) }),
      submitInput: () => submitAnswer(get().input),

      submitChoice(choice) {
        if (!get().areChoicesLocked) submitAnswer(choice);
      },
    };
  });
}
