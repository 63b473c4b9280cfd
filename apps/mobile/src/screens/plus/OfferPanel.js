import { useQuery } from '@tanstack/react-query';
import { StyleSheet } from 'react-native';

import { AppText, Button, Column, Spinner } from '../../components/common';
import { useServices } from '../../context/ServicesContext';
import { useIsOnline } from '../../hooks/useIsOnline';
import { describePrice } from './billingTexts';
import { OutcomeNotice } from './OutcomeNotice';

function PriceLoader() {
  return (
    <Column gap="sm" align="center" style={styles.loader}>
      <Spinner tone="link" />
      <AppText variant="small" tone="muted">
        Getting the price…
      </AppText>
    </Column>
  );
}

/** The store's price and the purchase button. `request` is the result of `useBillingRequest`. */
export function OfferPanel({ request }) {
  const { sendRequest, pendingMethod, outcome } = request;
  const { billing } = useServices();
  const isOnline = useIsOnline();
  // Trial eligibility changes with each purchase, so an offer is never reused.
  const offerQuery = useQuery({
    queryKey: ['offer', isOnline],
    queryFn: () => billing.getOffer(),
    gcTime: 0,
  });

  if (offerQuery.isPending) return <PriceLoader />;
  if (offerQuery.isError) {
    return (
      <>
        <OutcomeNotice code={outcome ?? offerQuery.error.code} />
        {offerQuery.error.code !== 'unavailable' && (
          <Button label="Try again" icon="refresh" onPress={offerQuery.refetch} />
        )}
      </>
    );
  }

  const offer = offerQuery.data;
  const hasTrial = offer.trialDays !== null;
  const purchaseMethod = hasTrial ? 'startTrial' : 'purchase';

  async function purchaseOffer() {
    const result = await sendRequest(purchaseMethod);
    if (result === 'ineligible') await offerQuery.refetch();
  }

  return (
    <>
      {outcome && <OutcomeNotice code={outcome} />}
      <Column align="center" accessible>
        <AppText variant="heading" align="center">
          {describePrice(offer)}
        </AppText>
        <AppText variant="small" tone="muted" align="center">
          {hasTrial ? `after ${offer.trialDays} days free` : 'starting today, with no free trial'}
        </AppText>
      </Column>
      <Button
        label={hasTrial ? `Start ${offer.trialDays}-day free trial` : 'Subscribe'}
        isLoading={pendingMethod === purchaseMethod}
        disabled={pendingMethod !== null}
        onPress={purchaseOffer}
      />
      <AppText variant="caption" tone="muted" align="center">
        Renews automatically. Cancel any time in {billing.storeName}, at least a day before the next
        charge.
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  // The height of a loaded offer, so that the layout does not shift.
  loader: { minHeight: 148, justifyContent: 'center' },
});
