import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { AppText, Button, Column, Row, TextLink } from '../../components/common';
import { useServices } from '../../context/ServicesContext';
import { spacing } from '../../styles';
import { OfferPanel } from './OfferPanel';

/**
 * The offer, or for a subscriber the way to cancel, above the links that the stores require.
 * `request` is the result of `useBillingRequest`.
 */
export function PaywallFooter({ isSubscriber, request }) {
  const navigation = useNavigation();
  const { billing, systemSettings } = useServices();

  function openSubscriptions() {
    return systemSettings.openUrl(billing.manageUrl);
  }

  return (
    <Column gap="sm">
      {isSubscriber ? (
        <>
          <Button
            label="Manage or cancel"
            icon="open-outline"
            variant="secondary"
            disabled={billing.manageUrl === null}
            onPress={openSubscriptions}
          />
          <AppText variant="caption" tone="muted" align="center">
            Opens {billing.storeName}. If Plus ends, nothing of yours is deleted.
          </AppText>
        </>
      ) : (
        <OfferPanel request={request} />
      )}
      <Row wrap justify="space-evenly" style={styles.links}>
        {!isSubscriber && (
          <TextLink
            label={request.pendingMethod === 'restore' ? 'Restoring…' : 'Restore'}
            aria-label="Restore purchases"
            disabled={request.pendingMethod !== null}
            onPress={() => request.sendRequest('restore')}
          />
        )}
        {!isSubscriber && billing.manageUrl && (
          <TextLink label="Manage" aria-label="Manage or cancel" onPress={openSubscriptions} />
        )}
        <TextLink label="Terms" onPress={() => navigation.navigate('Terms')} />
        <TextLink label="Privacy" onPress={() => navigation.navigate('Privacy')} />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  // The links' touch targets are taller than their text, and overlap the gaps around the row.
  links: { marginTop: -spacing.sm, marginBottom: -spacing.md },
});
