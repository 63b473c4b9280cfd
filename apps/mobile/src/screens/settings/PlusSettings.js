import { useNavigation } from '@react-navigation/native';

import { ListCard, ListRow, SectionHeader } from '../../components/common';
import { useServices } from '../../context/ServicesContext';
import { useToast } from '../../context/ToastContext';
import { useEntitlements } from '../../hooks/useEntitlements';
import { PLUS_STATUS_BY_STATE } from '../plus/billingTexts';
import { OutcomeNotice } from '../plus/OutcomeNotice';
import { useBillingRequest } from '../plus/useBillingRequest';

const STATUS_ROW_BY_STATE = {
  none: { title: 'Get Plus', subtitle: 'The Coach, analytics, goals and themes' },
  trial: { title: PLUS_STATUS_BY_STATE.trial, subtitle: 'See what is included' },
  active: { title: PLUS_STATUS_BY_STATE.active, subtitle: 'See what is included' },
  expired: { title: 'Plus has ended', subtitle: 'Nothing was deleted. Rejoin any time.' },
};

export function PlusSettings() {
  const navigation = useNavigation();
  const { billing, systemSettings } = useServices();
  const { isPlus, subscriptionState } = useEntitlements();
  const { sendRequest, pendingMethod, outcome } = useBillingRequest();
  const { showToast } = useToast();

  async function restorePurchases() {
    if ((await sendRequest('restore')) === null) showToast({ message: 'Plus is restored.' });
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
      {outcome && <OutcomeNotice code={outcome} />}
    </>
  );
}
