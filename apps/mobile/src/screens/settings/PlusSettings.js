import { useNavigation } from '@react-navigation/native';

import { ListCard, ListRow, SectionHeader } from '../../components/common';
import { useServices } from '../../context/ServicesContext';
import { useToast } from '../../context/ToastContext';
import { useEntitlements } from '../../hooks/useEntitlements';
import { describeBillingOutcome, PLUS_STATUS_BY_STATE } from '../plus/billingTexts';
import { useBillingRequest } from '../plus/useBillingRequest';

const STATUS_ROW_BY_STATE = {
  none: { title: 'Get Plus', subtitle: 'The Coach and more' },
  trial: { title: PLUS_STATUS_BY_STATE.trial, subtitle: 'See what is included' },
  active: { title: PLUS_STATUS_BY_STATE.active, subtitle: 'See what is included' },
  expired: { title: 'Plus has ended', subtitle: 'Nothing of yours was deleted' },
};

export function PlusSettings() {
  const navigation = useNavigation();
  const { billing, systemSettings } = useServices();
  const { isPlus, subscriptionState } = useEntitlements();
  const { sendRequest, pendingMethod } = useBillingRequest();
  const { showToast } = useToast();

  async function restorePurchases() {
    const outcome = await sendRequest('restore');
    if (outcome === null) {
      showToast({ message: 'Plus is restored.' });
      return;
    }
    const { title, message } = describeBillingOutcome(outcome, billing.storeName);
    showToast({ message: `${title}. ${message}`, isError: true });
  }

  return (
    <>
      <SectionHeader title="Subscription" />
      <ListCard>
        <ListRow
          icon="sparkles-outline"
          {...STATUS_ROW_BY_STATE[subscriptionState]}
          onPress={() => navigation.navigate('Paywall')}
        />
        {isPlus && billing.manageUrl && (
          <ListRow
            icon="open-outline"
            title="Manage or cancel"
            onPress={() => systemSettings.openUrl(billing.manageUrl)}
          />
        )}
        <ListRow
          icon="refresh-outline"
          title={pendingMethod ? 'Restoring…' : 'Restore purchases'}
          trailing={null}
          onPress={restorePurchases}
        />
      </ListCard>
    </>
  );
}
