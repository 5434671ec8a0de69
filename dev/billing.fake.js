// Stands in for an app store: its BillingService on the phone, and its purchase
// verifier on the server. A purchase's id names its plan, which ties the two.

const PRODUCTS = [
  {planId: 'pro', price: '$19.99'},
  {planId: 'business', price: '$59.99'},
];

const THIRTY_DAYS_MS = 30 * 24 * 60 * 60 * 1000;

export function createFakeBilling() {
  const billing = {
    // How a purchase turns out: 'granted', 'refused' or 'cancelled'.
    outcome: 'granted',
    // What the store account has bought, and what this phone knows of it.
    bought: null,
    known: null,

    getProducts: async () => PRODUCTS,
    async purchase(planId) {
      if (billing.outcome !== 'granted') {
        return {outcome: billing.outcome};
      }
      billing.bought = {planId, purchaseId: `fake.${planId}.${Date.now()}`};
      return {outcome: 'granted', entitlement: await billing.restore()};
    },
    async restore() {
      billing.known = billing.bought;
      return billing.known;
    },
    currentEntitlement: async () => billing.known,
  };
  return billing;
}

export function createFakeVerifier(clock) {
  const verifier = {
    isDown: false,
    // Until this is unset, every subscription keeps renewing.
    isRenewing: true,

    async verify(purchaseId) {
      if (verifier.isDown) {
        throw new Error('The store cannot be reached');
      }
      const [, planId] = /^fake\.(pro|business)\./.exec(purchaseId) ?? [];
      const timeLeft = verifier.isRenewing ? THIRTY_DAYS_MS : 0;
      const endsAt = new Date(clock.now().getTime() + timeLeft);
      return planId ? {planId, endsAt} : null;
    },
  };
  return verifier;
}
