/** Records that the one-time card or celebration `noticeId` has been shown. */
export function markNoticeSeen({ seenNotices }, noticeId) {
  if (seenNotices.includes(noticeId)) return null;
  return { set: { seenNotices: [...seenNotices, noticeId] } };
}
