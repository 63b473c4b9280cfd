import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { ListCard, ListRow, Row, Screen, ScreenHeader, TextLink } from '../../components/common';
import { useServices } from '../../context/ServicesContext';
import { useToast } from '../../context/ToastContext';
import { useEntitlements } from '../../hooks/useEntitlements';
import { useHaptics } from '../../hooks/useHaptics';
import { getHeadline, listBenefits } from './benefits';
import { OfferPanel } from './OfferPanel';
import { PaywallHero } from './PaywallHero';
import { useBillingRequest } from './useBillingRequest';

/** Closes the screen once Plus is on, whether by a purchase, a restore or a late approval. */
function useCloseOnUnlock(navigation) {
  const { isPlus, subscriptionState } = useEntitlements();
  const isFocused = useIsFocused();
  const { showToast } = useToast();
  const playHaptic = useHaptics();

  const closePaywall = useEffectEvent(() => {
    playHaptic('success');
    showToast({
      message: subscriptionState === 'trial' ? 'Your free trial has started.' : 'Plus is on.',
    });
    navigation.goBack();
  });

  useEffect(() => {
    if (isPlus && isFocused) closePaywall();
  }, [isPlus, isFocused]);
}

export function PaywallScreen({ navigation, route }) {
  const { billing } = useServices();
  const request = useBillingRequest();
  const feature = route.params?.feature;
  const isRestoring = request.isPending && request.variables === billing.restore;
  useCloseOnUnlock(navigation);

  const footer = (
    <>
      <OfferPanel request={request} />
      <Row gap="xl" justify="center" wrap>
        <TextLink
          label={isRestoring ? 'Restoring…' : 'Restore purchases'}
          disabled={request.isPending}
          onPress={() => request.mutateAsync(billing.restore)}
        />
        <TextLink label="Terms" onPress={() => navigation.navigate('Terms')} />
        <TextLink label="Privacy" onPress={() => navigation.navigate('Privacy')} />
      </Row>
    </>
  );

  return (
    <Screen
      header={<ScreenHeader title="Dwindle Plus" onClose={navigation.goBack} />}
      footer={footer}
    >
      <PaywallHero headline={getHeadline(feature)} />
      <ListCard>
        {listBenefits(feature).map(({ icon, title, summary }) => (
          <ListRow key={title} icon={icon} title={title} subtitle={summary} />
        ))}
      </ListCard>
    </Screen>
  );
}
