/** BillingService with no store behind it: see "Binding a store" in docs/phone.md. */
export const billing = {
  getProducts: async () => [],
  purchase: async () => ({outcome: 'refused'}),
  restore: async () => null,
  currentEntitlement: async () => null,
};
