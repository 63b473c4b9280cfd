export const PLUS_STATUS_BY_STATE = { trial: 'Your free trial is on', active: 'Plus is on' };

/** Returns the price with its period, such as '£2.99 a month' or '£7.99 every 3 months'. */
export function describePrice({ price, period: { unit, count } }) {
  return count === 1 ? `${price} a ${unit}` : `${price} every ${count} ${unit}s`;
}

/** Returns `{ icon, title, message }` for a BillingError code, or for 'nothingToRestore'. */
export function describeBillingOutcome(code, storeName) {
  const outcomes = {
    cancelled: {
      icon: 'close-circle-outline',
      title: 'Cancelled',
      message: 'Nothing was charged, and nothing has changed.',
    },
    refused: {
      icon: 'card-outline',
      title: 'The purchase was declined',
      message: `Check your payment method and purchase restrictions in ${storeName}.`,
    },
    pending: {
      icon: 'hourglass-outline',
      title: 'Waiting for approval',
      message: `Plus starts by itself once ${storeName} confirms the payment.`,
    },
    ineligible: {
      icon: 'information-circle-outline',
      title: 'No free trial for this account',
      message: 'The trial is for first-time subscribers. You can still subscribe.',
    },
    unreachable: {
      icon: 'cloud-offline-outline',
      title: `Could not reach ${storeName}`,
      message: 'Check your connection and try again.',
    },
    unavailable: {
      icon: 'storefront-outline',
      title: 'Purchases are unavailable',
      message: 'Plus cannot be bought in this copy of Dwindle. Everything else works.',
    },
    nothingToRestore: {
      icon: 'search-outline',
      title: 'Nothing to restore',
      message: `This account has no current subscription in ${storeName}.`,
    },
    failed: {
      icon: 'alert-circle-outline',
      title: 'That did not go through',
      message: 'Try again in a moment. If you were charged, restore your purchase.',
    },
  };
  return outcomes[code] ?? outcomes.failed;
}
