import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { ListCard, ListRow, Screen, ScreenHeader } from '../../components/common';
import { useEntitlements } from '../../hooks/useEntitlements';
import { useHaptics } from '../../hooks/useHaptics';
import { getHeadline, listBenefits } from './benefits';
import { PLUS_STATUS_BY_STATE } from './billingTexts';
import { PaywallFooter } from './PaywallFooter';
import { PaywallHero } from './PaywallHero';
import { useBillingRequest } from './useBillingRequest';

// Below this window height, divided by the font scale, a fixed footer would cover the benefits.
const MIN_HEIGHT_FOR_FIXED_FOOTER = 560;

/** Closes the screen when Plus starts, whether by a purchase, a restore or a late approval. */
function useCloseOnUnlock(isEnabled) {
  const navigation = useNavigation();
  const { isPlus } = useEntitlements();
  const isFocused = useIsFocused();
  const playHaptic = useHaptics();

  const closePaywall = useEffectEvent(() => {
    playHaptic('success');
    navigation.goBack();
  });

  useEffect(() => {
    if (isEnabled && isPlus && isFocused) closePaywall();
  }, [isEnabled, isPlus, isFocused]);
}

export function PaywallScreen({ navigation, route }) {
  const feature = route.params?.feature;
  const { isPlus, subscriptionState } = useEntitlements();
  const [hadPlusOnOpen] = useState(isPlus);
  // Owned here because a rotation can remount the footer.
  const request = useBillingRequest();
  const { height, fontScale } = useWindowDimensions();
  useCloseOnUnlock(!hadPlusOnOpen);

  const isSubscriber = hadPlusOnOpen && isPlus;
  const isFooterFixed = height / fontScale >= MIN_HEIGHT_FOR_FIXED_FOOTER;
  const footer = <PaywallFooter isSubscriber={isSubscriber} request={request} />;

  return (
    <Screen
      header={<ScreenHeader title="Dwindle Plus" onClose={navigation.goBack} />}
      footer={isFooterFixed && footer}
    >
      <PaywallHero
        headline={isSubscriber ? PLUS_STATUS_BY_STATE[subscriptionState] : getHeadline(feature)}
      />
      <ListCard>
        {listBenefits(feature).map(({ icon, title, summary }) => (
          <ListRow key={title} icon={icon} title={title} subtitle={summary} />
        ))}
      </ListCard>
      {!isFooterFixed && footer}
    </Screen>
  );
}
