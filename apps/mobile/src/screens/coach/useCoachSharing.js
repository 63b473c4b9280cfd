import { updateSettings } from '../../actions/settings';
import { useSheets } from '../../context/SheetContext';
import { useSettings, useStore } from '../../context/StoreContext';
import { useCommit } from '../../hooks/useCommit';
import { useCurrentMoment } from '../../hooks/useCurrentMoment';
import { useProgressGetter } from '../../hooks/useProgress';
import { createCoachSummary } from './createCoachSummary';
import { SharingSheet } from './SharingSheet';

/** Returns the summary that is sent to the Coach, and the user's consent to sending it. */
export function useCoachSharing() {
  const store = useStore();
  const commit = useCommit();
  const getProgress = useProgressGetter();
  const getCurrentMoment = useCurrentMoment();
  const { openSheet } = useSheets();
  const hasConsent = useSettings().coachConsentAt !== null;

  function getSummary() {
    return createCoachSummary(store.getState().records, getProgress());
  }

  /** Shows what is sent and stores the answer. Resolves with true if consent has been given. */
  async function reviewSharing() {
    const decision = await openSheet(SharingSheet, { summary: getSummary(), hasConsent });
    if (decision === 'grant') {
      return commit(updateSettings, { coachConsentAt: getCurrentMoment().at });
    }
    if (decision === 'revoke') await commit(updateSettings, { coachConsentAt: null });
    return false;
  }

  return { hasConsent, getSummary, reviewSharing };
}
