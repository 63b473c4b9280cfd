import { WarningBanner } from '../../components/common';
import { useServices } from '../../context/ServicesContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { describeBillingOutcome } from './billingTexts';

/** Explains why a billing request unlocked nothing. `code` is a key of `describeBillingOutcome`. */
export function OutcomeNotice({ code }) {
  const { billing } = useServices();
  const { icon, title, message } = describeBillingOutcome(code, billing.storeName);

  useAnnouncement(`${title}. ${message}`);

  return <WarningBanner icon={icon} title={title} message={message} />;
}
