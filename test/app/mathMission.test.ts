import { act, fireEvent, screen } from '@testing-library/react-native';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { getAnimatedStyle } from 'react-native-reanimated';

import { colors } from '../../src/config/theme';
import { MATH_MISSION } from '../support/builders';
import { evaluateExpression, parseIntegers } from '../support/solveProblem';
import {
  advanceTime,
  getButton,
  getLastAnnouncement,
  pressButton,
  readPrompt,
  solveMathProblems,
  submitWrongAnswers,
  typeDigits,
  WRONG_ANSWER,
} from './support/actions';
import { renderMissions } from './support/renderApp';

let app;

beforeEach(async () => {
  app = await renderMissions([MATH_MISSION]);
});

describe('a wrong answer', () => {
  it('brings a different problem', async () => {
    const failedPrompt = readPrompt();

    await submitWrongAnswers(1);

    expect(readPrompt()).not.toBe(failedPrompt);
  });

  it('leaves the solved count unchanged', async () => {
    await solveMathProblems(1);

    await submitWrongAnswers(1);

    expect(screen.getByText('1 of 3 solved')).toBeOnTheScreen();
  });

  it('shows the solution of the failed problem', async () => {
    const prompt = readPrompt();

    await submitWrongAnswers(1);

    expect(screen.getByText('Not quite. Here’s a new one.')).toBeOnTheScreen();
    expect(
      screen.getByText(`${prompt} is ${evaluateExpression(prompt)}, not 1`),
    ).toBeOnTheScreen();
  });

  it('clears the input', async () => {
    await submitWrongAnswers(1);

    expect(screen.getByLabelText('Your answer: empty')).toBeOnTheScreen();
  });

  it('shakes the card', async () => {
    await submitWrongAnswers(1);
    await advanceTime(50);

    const [{ translateX }] = getAnimatedStyle(
      screen.getByTestId('problem-card'),
    ).transform;
    expect(translateX).toBeLessThan(0);
  });

  it('colours the border', async () => {
    await submitWrongAnswers(1);

    expect(screen.getByTestId('problem-border')).toHaveStyle({
      borderColor: colors.error,
    });
  });

  it('gives an error haptic', async () => {
    await submitWrongAnswers(1);

    expect(notificationAsync.mock.calls).toEqual([
      [NotificationFeedbackType.Error],
    ]);
  });

  it('announces the new problem to a screen reader', async () => {
    await submitWrongAnswers(1);

    const [a, b, c] = parseIntegers(readPrompt());
    expect(getLastAnnouncement()).toMatch(
      new RegExp(`Here’s a new one. ${a} times ${b} (plus|minus) ${c}`),
    );
  });

  it('is graded once on a double tap', async () => {
    typeDigits(WRONG_ANSWER);
    const submitKey = getButton('Submit');

    await act(async () => {
      fireEvent.press(submitKey);
      fireEvent.press(submitKey);
    });

    expect(notificationAsync).toHaveBeenCalledTimes(1);
  });

  it('has the same replacement after a restart', async () => {
    await submitWrongAnswers(1);
    const replacementPrompt = readPrompt();

    await app.restartApp();

    expect(readPrompt()).toBe(replacementPrompt);
  });
});

describe('the submit delay', () => {
  it('does not follow the second wrong answer', async () => {
    await submitWrongAnswers(2);

    typeDigits(5);

    expect(getButton('Submit')).toBeEnabled();
  });

  it('counts down on the button after the third', async () => {
    await submitWrongAnswers(3);
    typeDigits(5);

    await advanceTime(1000);

    expect(getButton('Wait 1')).toBeDisabled();
  });

  it('ends after 2 s', async () => {
    await submitWrongAnswers(3);
    typeDigits(5);

    await advanceTime(2000);

    expect(getButton('Submit')).toBeEnabled();
  });

  it('leaves the keypad working', async () => {
    await submitWrongAnswers(3);

    typeDigits(27);

    expect(screen.getByLabelText('Your answer: 27')).toBeOnTheScreen();
  });
});

describe('a correct answer', () => {
  it('is confirmed', async () => {
    await solveMathProblems(1);

    expect(screen.getByText('Correct!')).toBeOnTheScreen();
  });

  it('is confirmed only briefly', async () => {
    await solveMathProblems(1);

    await advanceTime(1500);

    expect(screen.queryByText('Correct!')).toBeNull();
  });

  it('starts the next mission after the last problem', async () => {
    await solveMathProblems(3);

    expect(screen.getByText('Math cleared!')).toBeOnTheScreen();
    expect(screen.getByText('2 of 2')).toBeOnTheScreen();
  });
});

describe('the keypad', () => {
  it('disables Submit while the input is empty', () => {
    expect(getButton('Submit')).toBeDisabled();
  });

  it('deletes the last digit', async () => {
    typeDigits(123);

    await pressButton('Delete digit');

    expect(screen.getByLabelText('Your answer: 12')).toBeOnTheScreen();
  });
});
