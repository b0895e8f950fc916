import {
  MERCY_SNOOZE_MS,
  SESSION_TIMEOUT_MS,
} from '../../src/domain/session/timing';

/** A running app must detect an occurrence this soon after a lost event. */
const LOST_EVENT_TIMEOUT_MS = 30_000;

/**
 * Records what fired and what the user did. It never reads the stores, so the
 * invariants can compare it with them.
 */
export class ReferenceModel {
  /** In firing order. */
  occurrences = [];
  /** One for each maze exit. The app may forget one that is not `isConfirmed`, because the process died during it. */
  completions = [];
  /** The drafts, by id, of the alarms that were stored as enabled and must still fire. */
  expectedAlarms = new Map();
  /** True from a lost event until the app is next opened. */
  hasLostEvent = false;
  /** True from the system's deletion of its alarms until the app can restore them. */
  areSystemAlarmsLost = false;

  constructor(app) {
    this.clock = app.device.clock;
    app.device.store.subscribe(({ occurrences }) => {
      for (const occurrence of occurrences) {
        this.recordOccurrence(occurrence, app.areEventsLost);
      }
      this.recordTimeouts();
    });
  }

  recordOccurrence(occurrence, isEventLost) {
    if (this.occurrences.some(({ id }) => id === occurrence.id)) return;
    const delayMs = isEventLost ? LOST_EVENT_TIMEOUT_MS : 0;
    this.occurrences.push({
      ...occurrence,
      audibleFromUptimeMs: this.clock.getUptimeMs() + delayMs,
      isTimedOut: false,
    });
    this.hasLostEvent ||= isEventLost;
    if (this.expectedAlarms.get(occurrence.alarmId)?.repeatDays.length === 0) {
      this.expectedAlarms.delete(occurrence.alarmId);
    }
  }

  recordTimeouts() {
    for (const occurrence of this.occurrences) {
      occurrence.isTimedOut ||=
        this.clock.getNow() - occurrence.rangAt >= SESSION_TIMEOUT_MS;
    }
  }

  recordSnooze() {
    for (const occurrence of this.occurrences) {
      occurrence.audibleFromUptimeMs =
        this.clock.getUptimeMs() + MERCY_SNOOZE_MS;
    }
  }

  /** A completion covers the occurrence `sessionId` and every later one. */
  recordCompletion(sessionId) {
    const firedIds = this.occurrences.map(({ id }) => id);
    const completion = {
      sessionId,
      occurrenceIds: firedIds.slice(firedIds.indexOf(sessionId)),
      isConfirmed: false,
      /** The results on the completion screen, if storage was working. */
      storedResults: undefined,
    };
    this.completions.push(completion);
    return completion;
  }

  getConfirmedCompletions() {
    return this.completions.filter(({ isConfirmed }) => isConfirmed);
  }

  /** Returns the occurrences that have not timed out and that none of `completions` covers. */
  getLiveOccurrences(completions) {
    const coveredIds = completions.flatMap(
      ({ occurrenceIds }) => occurrenceIds,
    );
    return this.occurrences.filter(
      ({ id, isTimedOut }) => !isTimedOut && !coveredIds.includes(id),
    );
  }
}
