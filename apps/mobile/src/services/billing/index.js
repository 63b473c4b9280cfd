import { BillingError } from './BillingError';

async function rejectAsUnavailable() {
  throw new BillingError('unavailable', 'native module StoreBilling is not linked');
}

export function createBilling() {
  return {
    storeName: 'the store',
    manageUrl: null,
    getOffer: rejectAsUnavailable,
    startTrial: rejectAsUnavailable,
    purchase: rejectAsUnavailable,
    restore: rejectAsUnavailable,
    state: rejectAsUnavailable,
    addChangeListener: () => () => {},
  };
}
