import { AccessibilityInfo } from 'react-native';
import { screen } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';

import { PUSHUP_MISSION } from '../support/builders';
import {
  advanceTime,
  pressButton,
  solveMathProblems,
  solveMaze,
} from './support/actions';
import {
  changeAppState,
  renderMissions,
  renderRingingAlarm,
} from './support/renderApp';

/** The fake camera shows one push-up in this time. */
const REP_DURATION_MS = 2100;
const FALLBACK_BUTTON = 'Do 5 hard math problems instead';

function renderPushups(cameraMode) {
  return renderMissions([PUSHUP_MISSION], { cameraMode });
}

function expectFallback(reason) {
  expect(screen.getByText('Math · Hard')).toBeOnTheScreen();
  expect(screen.getByText('0 of 5 solved')).toBeOnTheScreen();
  expect(screen.getByText(reason)).toBeOnTheScreen();
}

describe('counting', () => {
  it('shows the live count against the target', async () => {
    await renderPushups('pushups');

    await advanceTime(2 * REP_DURATION_MS);

    expect(screen.getByText('2 / 5')).toBeOnTheScreen();
  });

  it('gives a haptic for each repetition', async () => {
    await renderPushups('pushups');

    await advanceTime(3 * REP_DURATION_MS);

    expect(impactAsync).toHaveBeenCalledTimes(3);
  });

  it('completes the mission at the target', async () => {
    await renderPushups('pushups');

    await advanceTime(5 * REP_DURATION_MS);

    expect(screen.getByText('2 of 2')).toBeOnTheScreen();
  });

  it('keeps the count after a restart', async () => {
    const { restartApp } = await renderPushups('pushups');
    await advanceTime(2 * REP_DURATION_MS);

    await restartApp();

    expect(screen.getByText('2 / 5')).toBeOnTheScreen();
  });
});

describe('camera', () => {
  it('explains the phone’s position while no body is seen', async () => {
    await renderPushups('noBody');

    await advanceTime(1000);

    expect(screen.getByText(/Stand your phone on the floor/)).toBeOnTheScreen();
  });

  it.each([
    ['active', 1],
    ['background', 0],
  ])('runs only in the foreground: %s', async (appState, expectedCount) => {
    await renderPushups('motionless');

    await changeAppState(appState);

    expect(screen.queryAllByTestId('fake-pose-preview')).toHaveLength(
      expectedCount,
    );
  });

  it('is never requested while the alarm rings', async () => {
    const { services } = await renderRingingAlarm(
      { missions: [PUSHUP_MISSION] },
      { cameraMode: 'denied' },
    );
    const requestPermission = jest.spyOn(
      services.poseCamera,
      'requestPermission',
    );

    await pressButton('Start missions');

    expect(requestPermission).not.toHaveBeenCalled();
  });
});

describe('math fallback', () => {
  it.each([
    ['denied', 0, 'Camera access is off.'],
    ['error', 1000, 'The camera is unavailable.'],
    ['noBody', 30_000, 'We couldn’t see you.'],
    ['noFrames', 30_000, 'The camera is unavailable.'],
  ])(
    'follows camera mode %s within %i ms',
    async (cameraMode, delayMs, reason) => {
      await renderPushups(cameraMode);

      await advanceTime(delayMs);

      expectFallback(reason);
    },
  );

  it('is explained to a screen reader', async () => {
    await renderPushups('denied');

    expect(
      AccessibilityInfo.announceForAccessibilityWithOptions,
    ).toHaveBeenCalledWith(
      expect.stringContaining(
        'Camera access is off. Solve 5 hard problems instead.',
      ),
      { queue: true },
    );
  });

  it('is not offered before 30 s without a repetition', async () => {
    await renderPushups('motionless');

    await advanceTime(29_999);

    expect(screen.queryByText(FALLBACK_BUTTON)).toBeNull();
  });

  it('can be chosen after 30 s without a repetition', async () => {
    await renderPushups('motionless');
    await advanceTime(30_000);

    await pressButton(FALLBACK_BUTTON);

    expectFallback('No push-ups this time.');
  });

  it('survives a restart with a working camera', async () => {
    const { device, restartApp } = await renderPushups('denied');
    device.store.setState({ cameraMode: 'pushups' });

    await restartApp();

    expectFallback('Camera access is off.');
  });

  it('is recorded as a math result', async () => {
    await renderPushups('denied');

    await solveMathProblems(5);
    await solveMaze();

    expect(screen.getByText('Math')).toBeOnTheScreen();
    expect(screen.queryByText('Push-ups')).toBeNull();
  });
});
