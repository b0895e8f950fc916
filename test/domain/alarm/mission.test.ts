import {
  appendMazeMission,
  createDefaultMission,
} from '../../../src/domain/alarm/mission';
import {
  buildAlarm,
  LOGIC_MISSION,
  MATH_MISSION,
} from '../../support/builders';

describe('createDefaultMission', () => {
  it('creates three math problems of the given difficulty', () => {
    expect(createDefaultMission('math', 'hard')).toEqual({
      type: 'math',
      difficulty: 'hard',
      count: 3,
    });
  });

  it.each([
    ['logic', 3],
    ['pushups', 10],
  ])('gives %s a count of %i and no difficulty', (type, count) => {
    expect(createDefaultMission(type, 'hard')).toEqual({ type, count });
  });
});

describe('appendMazeMission', () => {
  it('puts the maze after the other missions', () => {
    const missions = appendMazeMission([LOGIC_MISSION, MATH_MISSION]);

    expect(missions.map(({ type }) => type)).toEqual(['logic', 'math', 'maze']);
  });

  it('returns only the maze without missions', () => {
    expect(appendMazeMission([])).toMatchObject([{ type: 'maze' }]);
  });

  it('drops the ids and the order of a stored mission', () => {
    const { missions } = buildAlarm({ missions: [MATH_MISSION] });

    expect(appendMazeMission(missions)[0]).toEqual(MATH_MISSION);
  });
});
