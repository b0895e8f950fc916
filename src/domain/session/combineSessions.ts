import { getOccurrenceIds, isSessionActive, type OpenSession } from './session';

/**
 * Combines the stored sessions with those that were created while storage was
 * unreadable. The stored version wins, unless it is active and the user has
 * already acted on the new one.
 */
export function combineSessions(
  stored: OpenSession[],
  created: OpenSession[],
): OpenSession[] {
  const combined = stored.map((session) => {
    const duplicate = created.find(({ id }) => id === session.id);
    const hasUserActed =
      duplicate && (duplicate.state !== 'ringing' || duplicate.mercyUsed);
    return hasUserActed && isSessionActive(session) ? duplicate : session;
  });
  const assignedIds = combined.flatMap(getOccurrenceIds);
  return [
    ...combined,
    ...created.filter(({ id }) => !assignedIds.includes(id)),
  ];
}
