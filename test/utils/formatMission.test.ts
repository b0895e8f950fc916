import {
  formatMissionDetail,
  formatMissionTitle,
  formatResultDetail,
} from '../../src/utils/formatMission';
import {
  LOGIC_MISSION,
  MATH_MISSION,
  PUSHUP_MISSION,
} from '../support/builders';

describe('formatMissionTitle', () => {
  it('adds the difficulty to the name', () => {
    expect(formatMissionTitle(MATH_MISSION)).toBe('Math · Mid');
  });

  it('shows only the name without a difficulty', () => {
    expect(formatMissionTitle(PUSHUP_MISSION)).toBe('Push-ups');
  });
});

describe('formatMissionDetail', () => {
  it.each([
    { mission: MATH_MISSION, expected: 'Mid · 3 problems' },
    { mission: LOGIC_MISSION, expected: '3 questions' },
    { mission: PUSHUP_MISSION, expected: '5 reps' },
    {
      mission: { type: 'maze', difficulty: 'hard', count: 1 },
      expected: '14 × 14',
    },
  ])('describes $mission.type as $expected', ({ mission, expected }) => {
    expect(formatMissionDetail(mission)).toBe(expected);
  });
});

describe('formatResultDetail', () => {
  it('shows only the solved count without wrong answers', () => {
    const result = { type: 'math', attempts: 3, wrongAnswers: 0 };

    expect(formatResultDetail(result, MATH_MISSION)).toBe('3 solved');
  });

  it('splits the attempts into solved and wrong answers', () => {
    const result = { type: 'logic', attempts: 4, wrongAnswers: 1 };

    expect(formatResultDetail(result, LOGIC_MISSION)).toBe(
      '3 solved · 1 wrong answer',
    );
  });

  it('shows the repetitions of a push-up mission', () => {
    const result = { type: 'pushups', attempts: 5, wrongAnswers: 0 };

    expect(formatResultDetail(result, PUSHUP_MISSION)).toBe('5 reps');
  });

  it('shows the math result of a push-up fallback', () => {
    const result = { type: 'math', attempts: 5, wrongAnswers: 0 };

    expect(formatResultDetail(result, PUSHUP_MISSION)).toBe('5 solved');
  });
});
