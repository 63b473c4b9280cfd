import { PanelChoice, PanelSection } from './controls';

const OPTIONS_BY_DEV_VALUE = {
  subscriptionState: { None: 'none', Trial: 'trial', Active: 'active', Expired: 'expired' },
  purchaseErrorCode: {
    'Purchase succeeds': null,
    Cancelled: 'cancelled',
    Refused: 'refused',
    Pending: 'pending',
  },
  storeErrorCode: { 'Store works': null, Unreachable: 'unreachable', 'No module': 'unavailable' },
  isTrialUsed: { 'Trial available': false, 'Trial used': true },
  restorableState: { 'Nothing to restore': null, 'Restore finds Plus': 'active' },
};

export function BillingSection({ devState }) {
  return (
    <PanelSection title="Subscription">
      {Object.entries(OPTIONS_BY_DEV_VALUE).map(([name, options]) => (
        <PanelChoice key={name} devState={devState} name={name} options={options} />
      ))}
    </PanelSection>
  );
}
