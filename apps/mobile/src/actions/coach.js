/**
 * Appends `messages`, each `{ id, role, text }`, to the chat. A reply can arrive after the data has
 * been deleted or replaced, so nothing is stored unless `planId` is still the plan's id.
 */
export function appendCoachMessages({ plan, coachMessages }, { planId, moment, messages }) {
  if (plan?.id !== planId) return null;

  // The chat is ordered by `at`, so it must increase even after the clock has been set back.
  const startTimeMs = coachMessages.reduce(
    (timeMs, { at }) => Math.max(timeMs, Date.parse(at) + 1),
    Date.parse(moment.at)
  );
  const newMessages = messages.map((message, index) => ({
    ...message,
    ...moment,
    at: new Date(startTimeMs + index).toISOString(),
    reported: false,
  }));
  return { put: { coachMessages: newMessages } };
}

export function markReplyReported({ coachMessages }, messageId) {
  const message = coachMessages.find(({ id }) => id === messageId);
  return message ? { put: { coachMessages: [{ ...message, reported: true }] } } : null;
}

export function clearCoachMessages({ coachMessages }) {
  return { remove: { coachMessages: coachMessages.map(({ id }) => id) } };
}
