/**
 * `code` is one of:
 * - 'cancelled': the user closed the store's dialog;
 * - 'refused': the store declined the payment, or purchases are restricted;
 * - 'pending': the purchase awaits approval or payment;
 * - 'ineligible': the store offers this account no free trial;
 * - 'unreachable': the store did not answer;
 * - 'unavailable': the native module is absent, or the store does not sell the product;
 * - 'failed': any other error.
 */
export class BillingError extends Error {
  constructor(code, detail, options) {
    super(`Billing error '${code}': ${detail}`, options);
    this.name = 'BillingError';
    this.code = code;
  }
}
