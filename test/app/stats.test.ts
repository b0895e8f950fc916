import { fireEvent, screen } from '@testing-library/react-native';

import { buildAlarm } from '../support/builders';
import { completeMorning, pressButton } from './support/actions';
import { renderApp } from './support/renderApp';

describe('stats without a morning', () => {
  it('shows the empty state', async () => {
    await renderApp();

    await pressButton('Stats');

    expect(
      screen.getByText('Your first morning will show up here.'),
    ).toBeOnTheScreen();
  });
});

describe('stats after mornings of 90 s and 60 s', () => {
  beforeEach(async () => {
    const app = await renderApp({
      alarms: [buildAlarm({ repeatDays: [5, 6] })],
    });
    await completeMorning(app, 90);
    await completeMorning(app, 60);
    await pressButton('Stats');
  });

  it.each([
    'Fastest wake-up: 1:00',
    'Best streak: 2',
    'Current streak: 2',
    'Favourite mission: Maze only',
  ])('shows "%s"', (label) => {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  });

  it('lists the newest morning first', () => {
    const titles = screen
      .getAllByText(/, 07:00$/)
      .map(({ props }) => props.children);

    expect(titles).toEqual(['Today, 07:00', 'Yesterday, 07:00']);
  });

  it('describes the chart to a screen reader', () => {
    fireEvent(screen.getByTestId('chart-area'), 'layout', {
      nativeEvent: { layout: { width: 350 } },
    });

    expect(
      screen.getByLabelText(
        'You got up on 2 of the last 30 days, in 1:00 to 1:30.',
      ),
    ).toBeOnTheScreen();
  });
});
