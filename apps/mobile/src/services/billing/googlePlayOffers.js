import { BillingError } from './BillingError';
import { countPeriodDays, PRODUCT_ID } from './product';

const UNIT_BY_DESIGNATOR = { D: 'day', W: 'week', M: 'month', Y: 'year' };

/** Returns the `{ unit, count }` components of an ISO 8601 period such as 'P1M' or 'P1W3D'. */
function parsePeriod(text) {
  return [...text.matchAll(/(\d+)([DWMY])/g)].map(([, count, designator]) => ({
    unit: UNIT_BY_DESIGNATOR[designator],
    count: Number(count),
  }));
}

function countPhaseDays({ billingPeriod }) {
  return parsePeriod(billingPeriod).reduce((sum, period) => sum + countPeriodDays(period), 0);
}

// The Paywall states one free phase and one price, so it cannot sell an offer with more phases.
function isFreeTrial({ pricingPhases }) {
  return pricingPhases.length === 2 && pricingPhases[0].priceAmountMicros === 0;
}

function isBasePlan({ offerId }) {
  return offerId === null;
}

/** Selects the free trial, or else the base plan. Play lists only the offers an account can buy. */
export function selectOffer(playOffers) {
  const playOffer = playOffers.find(isFreeTrial) ?? playOffers.find(isBasePlan);
  if (!playOffer) throw new BillingError('unavailable', `product ${PRODUCT_ID} has no base plan`);

  const recurringPhase = playOffer.pricingPhases.at(-1);
  return {
    price: recurringPhase.formattedPrice,
    period: parsePeriod(recurringPhase.billingPeriod)[0],
    trialDays: isFreeTrial(playOffer) ? countPhaseDays(playOffer.pricingPhases[0]) : null,
    offerToken: playOffer.offerToken,
  };
}
