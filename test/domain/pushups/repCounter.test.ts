import * as fc from 'fast-check';

import {
  createPushupKeypoints,
  getPushupDepth,
} from '../../../dev/fakes/syntheticKeypoints';
import {
  createRepCounter,
  updateRepCounter,
} from '../../../src/domain/pushups/repCounter';
import { assertProperty } from '../../support/assertProperty';

const TOP = createPushupKeypoints(0);
const BOTTOM = createPushupKeypoints(1);
const WRISTS = ['leftWrist', 'rightWrist'];
const SHOULDERS = ['leftShoulder', 'rightShoulder'];

function runCounter(keypointSequence, intervalMs = 500) {
  return keypointSequence
    .map((keypoints, index) => ({ timestampMs: index * intervalMs, keypoints }))
    .reduce(updateRepCounter, createRepCounter());
}

function updateKeypoints(
  keypoints,
  getChanges,
  names = Object.keys(keypoints),
) {
  const updated = { ...keypoints };
  for (const name of names) {
    updated[name] = { ...keypoints[name], ...getChanges(keypoints[name]) };
  }
  return updated;
}

function translateKeypoints(keypoints, deltaY, names) {
  return updateKeypoints(keypoints, ({ y }) => ({ y: y + deltaY }), names);
}

function scaleKeypoints(keypoints, scale) {
  return updateKeypoints(keypoints, ({ x, y }) => ({
    x: x * scale,
    y: y * scale,
  }));
}

function hideKeypoints(keypoints, names) {
  return updateKeypoints(keypoints, () => ({ score: 0.1 }), names);
}

describe('updateRepCounter', () => {
  it('starts in the up phase at zero', () => {
    expect(runCounter([])).toMatchObject({ repCount: 0, phase: 'up' });
  });

  it('enters the down phase at the low threshold', () => {
    expect(runCounter([TOP, BOTTOM])).toMatchObject({
      repCount: 0,
      phase: 'down',
    });
  });

  it('counts a repetition at the high threshold', () => {
    expect(
      runCounter([TOP, BOTTOM, createPushupKeypoints(0.35)]),
    ).toMatchObject({ repCount: 1, phase: 'up' });
  });

  it('stays in the down phase below the high threshold', () => {
    expect(runCounter([TOP, BOTTOM, createPushupKeypoints(0.45)]).phase).toBe(
      'down',
    );
  });

  it('measures the high threshold from the lowest point', () => {
    const sequence = [0, 0.55, 1, 0.35].map(createPushupKeypoints);

    expect(runCounter(sequence).repCount).toBe(1);
  });

  it('does not modify the previous counter', () => {
    const counter = runCounter([TOP]);

    updateRepCounter(counter, { timestampMs: 500, keypoints: BOTTOM });

    expect(counter).toEqual(runCounter([TOP]));
  });

  it('counts every repetition at any pace, frame rate, body size and position', () => {
    const recordingArbitrary = fc.record({
      repCount: fc.integer({ min: 1, max: 10 }),
      periodMs: fc.integer({ min: 2000, max: 6000 }),
      intervalMs: fc.integer({ min: 100, max: 500 }),
      scale: fc.double({ min: 0.2, max: 4, noNaN: true }),
      deltaY: fc.integer({ min: -300, max: 300 }),
    });

    assertProperty(
      recordingArbitrary,
      ({ repCount, periodMs, intervalMs, scale, deltaY }) => {
        const frameCount = Math.ceil((repCount * periodMs) / intervalMs) + 1;
        const sequence = Array.from({ length: frameCount }, (_, index) =>
          createPushupKeypoints(getPushupDepth(index * intervalMs, periodMs)),
        ).map((keypoints) =>
          translateKeypoints(scaleKeypoints(keypoints, scale), deltaY),
        );

        expect(runCounter(sequence, intervalMs).repCount).toBe(repCount);
      },
    );
  });

  describe('timing', () => {
    it('rejects a repetition shorter than 400 ms', () => {
      expect(runCounter([TOP, BOTTOM, TOP], 100).repCount).toBe(0);
    });

    it('discards a peak older than 4 s', () => {
      expect(runCounter([TOP, BOTTOM], 4001).phase).toBe('up');
    });

    it('counts a repetition with a 4 s pause at the bottom', () => {
      expect(runCounter([TOP, ...Array(9).fill(BOTTOM), TOP]).repCount).toBe(1);
    });

    it('discards a repetition after 5 s in the down phase', () => {
      expect(runCounter([TOP, ...Array(12).fill(BOTTOM), TOP]).repCount).toBe(
        0,
      );
    });

    it('leaves the down phase after 5 s without a body', () => {
      expect(runCounter([TOP, BOTTOM, ...Array(11).fill(null)]).phase).toBe(
        'up',
      );
    });
  });

  describe('occlusion', () => {
    it('continues across frames without a body', () => {
      expect(runCounter([TOP, null, BOTTOM, null, TOP]).repCount).toBe(1);
    });

    it('counts with only one side of the body visible', () => {
      const sequence = [TOP, BOTTOM, TOP].map((keypoints) =>
        hideKeypoints(keypoints, ['leftShoulder', 'leftWrist', 'leftHip']),
      );

      expect(runCounter(sequence).repCount).toBe(1);
    });

    it('retains hidden wrists for 1 s', () => {
      expect(runCounter([TOP, hideKeypoints(BOTTOM, WRISTS)], 1000).phase).toBe(
        'down',
      );
    });

    it('discards hidden wrists after 1 s', () => {
      expect(runCounter([TOP, hideKeypoints(BOTTOM, WRISTS)], 1001).phase).toBe(
        'up',
      );
    });

    it('skips a frame without a visible shoulder', () => {
      expect(runCounter([TOP, hideKeypoints(BOTTOM, SHOULDERS)]).phase).toBe(
        'up',
      );
    });
  });

  describe('other movements', () => {
    it('ignores a shallow descent', () => {
      expect(runCounter([TOP, createPushupKeypoints(0.45)]).phase).toBe('up');
    });

    it('ignores raised hands', () => {
      expect(
        runCounter([TOP, translateKeypoints(TOP, -100, WRISTS)]).phase,
      ).toBe('up');
    });

    it('ignores an arm swing that exceeds the shoulder descent', () => {
      const armSwing = translateKeypoints(
        createPushupKeypoints(0.4),
        -80,
        WRISTS,
      );

      expect(runCounter([TOP, armSwing]).phase).toBe('up');
    });

    it('does not complete a repetition by lowering the hands', () => {
      expect(
        runCounter([TOP, BOTTOM, translateKeypoints(BOTTOM, 100, WRISTS)])
          .repCount,
      ).toBe(0);
    });

    it('ignores shoulder movement while lying down', () => {
      const sequence = [1.1, 1.6, 1.1].map(createPushupKeypoints);

      expect(runCounter(sequence).repCount).toBe(0);
    });

    it('ignores a receding camera', () => {
      const distantBody = translateKeypoints(scaleKeypoints(TOP, 0.5), 200);

      expect(runCounter([TOP, distantBody]).phase).toBe('up');
    });

    it('never counts camera movement around a motionless body', () => {
      const viewpointsArbitrary = fc.array(
        fc.record({
          scalePercent: fc.integer({ min: 20, max: 300 }),
          deltaY: fc.integer({ min: -300, max: 300 }),
        }),
        { minLength: 20 },
      );

      assertProperty(viewpointsArbitrary, (viewpoints) => {
        const sequence = viewpoints.map(({ scalePercent, deltaY }) =>
          translateKeypoints(scaleKeypoints(TOP, scalePercent / 100), deltaY),
        );

        expect(runCounter(sequence).repCount).toBe(0);
      });
    });
  });
});
