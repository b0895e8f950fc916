import * as fc from 'fast-check';

import { launchWithAlarms } from '../support/runtimeHarness';
import { alarmDraft, commandSequence } from './commands';
import { interceptTransfers } from './deviceActions';
import { ReferenceModel } from './referenceModel';
import { saveAlarm } from './userActions';

export const DEFAULT_SEQUENCE_COUNT = 60;
export const SEQUENCE_COUNT = Number(
  process.env.MODEL_SEQUENCE_COUNT ?? DEFAULT_SEQUENCE_COUNT,
);
const SEED = Number(process.env.MODEL_SEED ?? 1);

/**
 * Runs `sequenceCount` random command sequences, each on a fresh install. The
 * callbacks receive the model and the app. A failure prints a shrunk sequence.
 */
export function runSequences({
  afterCommand,
  afterSequence,
  sequenceCount = SEQUENCE_COUNT,
}) {
  async function runSequence(initialDrafts, latencySeed, commands) {
    // AsyncStorage's mock would otherwise retain the arguments of every call.
    jest.clearAllMocks();
    const app = await launchWithAlarms();
    const model = new ReferenceModel(app);
    for (const draft of initialDrafts) await saveAlarm(model, app, draft);
    interceptTransfers(app, latencySeed);

    await fc.asyncModelRun(
      () => ({ model, real: { app, afterCommand } }),
      commands,
    );

    app.interruption = undefined;
    await afterSequence?.(model, app);
  }

  const initialDrafts = fc.array(alarmDraft, { minLength: 1, maxLength: 4 });
  return fc.assert(
    fc.asyncProperty(
      initialDrafts,
      fc.noShrink(fc.nat()),
      commandSequence,
      runSequence,
    ),
    { numRuns: sequenceCount, seed: SEED, includeErrorInReport: true },
  );
}
