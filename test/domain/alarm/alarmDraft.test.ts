import {
  convertAlarmToDraft,
  convertDraftToAlarm,
  createAlarmDraft,
  isLabelTooLong,
  validateAlarmDraft,
} from '../../../src/domain/alarm/alarmDraft';
import { DEFAULT_SETTINGS } from '../../../src/domain/settings';
import {
  buildAlarm,
  buildDraft,
  LOGIC_MISSION,
  MATH_MISSION,
} from '../../support/builders';

function convertDraft(overrides) {
  return convertDraftToAlarm(buildDraft(overrides), {
    createdAt: 1,
    updatedAt: 2,
  });
}

describe('createAlarmDraft', () => {
  it('starts as a one-time alarm without mercy snooze', () => {
    expect(createAlarmDraft('id', DEFAULT_SETTINGS)).toMatchObject({
      repeatDays: [],
      mercyEnabled: false,
    });
  });

  it('uses the default sound of the settings', () => {
    const settings = { ...DEFAULT_SETTINGS, defaultSoundId: 'siren' };

    expect(createAlarmDraft('id', settings).soundId).toBe('siren');
  });
});

describe('convertDraftToAlarm', () => {
  it('enables the alarm', () => {
    expect(convertDraft().enabled).toBe(true);
  });

  it('trims the label', () => {
    expect(convertDraft({ label: '  Gym day \n' }).label).toBe('Gym day');
  });

  it('omits a blank label', () => {
    expect(convertDraft({ label: '   ' }).label).toBeUndefined();
  });

  it.each(['起きる時間', 'صباح الخير', '👨‍👩‍👧‍👦🇳🇴'])(
    'keeps the label %s whole',
    (label) => {
      expect(convertDraft({ label }).label).toBe(label);
    },
  );

  it('sorts the repeat days', () => {
    expect(convertDraft({ repeatDays: [6, 0, 3] }).repeatDays).toEqual([
      0, 3, 6,
    ]);
  });

  it('renumbers reordered missions', () => {
    const saved = convertDraft({ missions: [MATH_MISSION, LOGIC_MISSION] });

    const { missions } = convertDraft({ missions: saved.missions.reverse() });

    expect(missions).toMatchObject([
      { type: 'logic', order: 0, alarmId: saved.id },
      { type: 'math', order: 1, alarmId: saved.id },
    ]);
  });

  it('gives equal missions distinct ids', () => {
    const { missions } = convertDraft({
      missions: [MATH_MISSION, MATH_MISSION],
    });

    expect(missions[0].id).not.toBe(missions[1].id);
  });
});

describe('convertAlarmToDraft', () => {
  it('round-trips every editable field', () => {
    const alarm = convertDraft({
      hour: 23,
      minute: 59,
      repeatDays: [1, 2],
      label: 'Gym',
      soundId: 'bells',
      mercyEnabled: true,
      missions: [MATH_MISSION],
    });

    expect(convertDraft(convertAlarmToDraft(alarm))).toEqual(alarm);
  });

  it('converts a missing label to an empty string', () => {
    expect(convertAlarmToDraft(buildAlarm()).label).toBe('');
  });

  it('drops the system alarm id', () => {
    const alarm = { ...buildAlarm(), systemAlarmId: 'system-1' };

    expect(convertAlarmToDraft(alarm)).not.toHaveProperty('systemAlarmId');
  });
});

describe('isLabelTooLong', () => {
  it.each([
    ['letters', 'a'],
    ['letters with a combining accent', 'e\u0301'],
    ['composed emoji', '👨‍👩‍👧‍👦'],
    ['flags', '🇳🇴'],
  ])('allows at most 40 %s', (_name, character) => {
    expect(isLabelTooLong(character.repeat(40))).toBe(false);
    expect(isLabelTooLong(character.repeat(41))).toBe(true);
  });

  it('ignores surrounding whitespace', () => {
    expect(isLabelTooLong(` ${'a'.repeat(40)} `)).toBe(false);
  });
});

describe('validateAlarmDraft', () => {
  const draft = buildDraft({ hour: 7, minute: 0, repeatDays: [1] });
  const otherAlarm = buildAlarm({ ...draft, id: 'other' });

  it('rejects a label that is too long', () => {
    expect(validateAlarmDraft({ ...draft, label: 'a'.repeat(41) }, [])).toBe(
      'labelTooLong',
    );
  });

  it.each([
    ['another alarm', {}],
    ['a disabled alarm', { enabled: false }],
    ['an alarm on other days', { repeatDays: [6] }],
  ])('rejects the time of %s', (_name, overrides) => {
    expect(validateAlarmDraft(draft, [{ ...otherAlarm, ...overrides }])).toBe(
      'duplicateTime',
    );
  });

  it.each([
    ['minute', { minute: 1 }],
    ['hour', { hour: 19 }],
  ])('accepts a time that differs only in the %s', (_name, overrides) => {
    expect(
      validateAlarmDraft(draft, [{ ...otherAlarm, ...overrides }]),
    ).toBeUndefined();
  });

  it('accepts the saved time of the alarm being edited', () => {
    expect(validateAlarmDraft(draft, [buildAlarm(draft)])).toBeUndefined();
  });
});
