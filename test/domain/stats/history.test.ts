import {
  appendMornings,
  extractSession,
  joinResults,
} from '../../../src/domain/stats/history';
import { buildJanuaryMorning } from './morningBuilders';

const [oldest, middle, newest] = [5, 6, 7].map((day) =>
  buildJanuaryMorning(day),
);

describe('appendMornings', () => {
  it('keeps the history newest first', () => {
    expect(appendMornings([middle], [oldest, newest])).toEqual([
      newest,
      middle,
      oldest,
    ]);
  });

  it('replaces a morning with the same id', () => {
    const updated = { ...newest, mercyUsed: true };

    expect(appendMornings([newest, oldest], [updated])).toEqual([
      updated,
      oldest,
    ]);
  });
});

describe('extractSession', () => {
  it('drops the results and the fields of an open session', () => {
    const { results, ...session } = newest;

    expect(
      extractSession({ ...session, results, recentProblemKeys: ['3,4'] }),
    ).toEqual(session);
  });
});

describe('joinResults', () => {
  const sessions = [oldest, newest].map(extractSession);

  it('returns the mornings newest first', () => {
    expect(joinResults(sessions, [])).toEqual([newest, oldest]);
  });

  it('attaches the results to their morning in order', () => {
    const results = [
      { morningId: oldest.id, type: 'math' },
      { morningId: oldest.id, type: 'maze' },
    ];

    expect(joinResults(sessions, results)).toEqual([
      newest,
      { ...oldest, results },
    ]);
  });

  it('ignores a result without a session', () => {
    const results = [{ morningId: middle.id, type: 'maze' }];

    expect(joinResults(sessions, results)).toEqual([newest, oldest]);
  });
});
