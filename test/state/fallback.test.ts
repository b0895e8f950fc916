import { PUSHUP_MISSION } from '../support/builders';
import { launchInMissions } from '../support/runtimeHarness';

describe('the fallback', () => {
  it('is recorded as a math result', async () => {
    const app = await launchInMissions([PUSHUP_MISSION]);

    await app.runAction('sessionStore', 'startFallback', 'cameraDenied');
    await app.completeSession();

    expect(app.mornings[0].results).toMatchObject([
      { type: 'math', attempts: 5 },
      { type: 'maze' },
    ]);
  });

  it('stops the alarm if it replaces a maze that threw', async () => {
    const app = await launchInMissions([]);

    await app.runAction('sessionStore', 'startFallback', 'missionError');
    await app.completeSession();

    expect(app.mornings[0].results).toMatchObject([{ type: 'math' }]);
    expect(app.isPlaying).toBe(false);
  });
});
