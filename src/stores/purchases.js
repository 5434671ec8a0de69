import {sendPurchase} from '../api/workspaces';

// The store knows nothing of workspaces, so the phone notes which one a purchase
// is for, until the server has confirmed it.
const KEY = 'purchasingFor';

export async function purchaseFor({storage, billing}, workspaceId, planId) {
  const earlier = await storage.preferences.getItem(KEY);
  await storage.preferences.setItem(KEY, workspaceId);
  const result = await billing.purchase(planId);
  if (result.outcome !== 'granted') {
    await storage.preferences.setItem(KEY, earlier ?? '');
  }
  return result;
}

export const unconfirmedPurchaseFor = async (
  {storage, billing},
  workspaceId,
) =>
  (await storage.preferences.getItem(KEY)) === workspaceId
    ? billing.currentEntitlement()
    : null;

export async function confirmPurchase(client, {storage}, entitlement) {
  const plan = await sendPurchase(client, entitlement);
  await storage.preferences.setItem(KEY, '');
  return plan;
}
