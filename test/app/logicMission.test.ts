import { fireEvent, screen } from '@testing-library/react-native';

import { LOGIC_MISSION } from '../support/builders';
import {
  advanceTime,
  answerLogicQuestion,
  CHOICE_LOCK_MS,
  getChoiceButtons,
  readPrompt,
} from './support/actions';
import { renderMissions } from './support/renderApp';

async function answerThreeQuestions({ isCorrect }) {
  for (let index = 0; index < 3; index++) {
    await answerLogicQuestion({ isCorrect });
  }
}

beforeEach(() => renderMissions([LOGIC_MISSION]));

describe('logic mission', () => {
  it('replaces the question after a wrong answer', async () => {
    const failedPrompt = readPrompt();

    await answerLogicQuestion({ isCorrect: false });

    expect(readPrompt()).not.toBe(failedPrompt);
    expect(screen.getByText('Not quite. Here’s a new one.')).toBeOnTheScreen();
  });

  it('ignores a tap within 400 ms of an answer', async () => {
    await answerLogicQuestion({ isCorrect: true });
    const prompt = readPrompt();

    await advanceTime(CHOICE_LOCK_MS - 1);
    fireEvent.press(getChoiceButtons()[0]);

    expect(readPrompt()).toBe(prompt);
  });

  it('starts with the choices disabled, so a double tap on the previous screen cannot answer', () => {
    expect(getChoiceButtons()[0]).toBeDisabled();
  });

  it('disables the choices during the submit delay', async () => {
    await answerThreeQuestions({ isCorrect: false });

    await advanceTime(1000);

    expect(getChoiceButtons()[0]).toBeDisabled();
    expect(screen.getByText('Not quite. Answer in 1 s.')).toBeOnTheScreen();
  });

  it('is cleared by three correct answers', async () => {
    await answerThreeQuestions({ isCorrect: true });

    expect(screen.getByText('2 of 2')).toBeOnTheScreen();
  });
});
