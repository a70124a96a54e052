import { grantPurchase } from '../../../dev/stand-ins/simulatedBilling';
import { createTestPhone } from '../../../test/phone/testPhone';
import { getPlanStatus } from '../plans/planLimits';
import { purchasePlan, refreshEntitlement, restorePurchases } from '../plans/purchases';

const TWO_DAYS_MS = 48 * 60 * 60 * 1000;

let device, platform, verifyReceipt;

beforeEach(async () => {
  ({ device, platform } = await createTestPhone());
  ({ verifyReceipt } = platform.entitlementApi);
});

async function getTier() {
  return (await getPlanStatus(platform.database, platform.clock.getNow())).tier;
}

test.each(['cancelled', 'pending'])('a %s purchase grants nothing', async (purchaseStatus) => {
  device.setState({ purchaseStatus });

  expect(await purchasePlan(platform, 'lifetime')).toBe(purchaseStatus);
  expect(await getTier()).toBe('free');
});

test('a purchase made while the server is down is verified later', async () => {
  verifyReceipt.mockRejectedValueOnce(new Error('Server down'));
  expect(await purchasePlan(platform, 'lifetime')).toBe('unverified');
  await refreshEntitlement(platform);

  expect(await getTier()).toBe('lifetime');
});

test('a purchase is not finished with the store until it is verified', async () => {
  const finishPurchase = jest.spyOn(platform.billing, 'finishPurchase');
  verifyReceipt.mockRejectedValueOnce(new Error('Server down'));
  await purchasePlan(platform, 'lifetime');
  expect(finishPurchase).not.toHaveBeenCalled();
  await refreshEntitlement(platform);

  expect(finishPurchase).toHaveBeenCalledTimes(1);
});

test('a failed check keeps the cached plan', async () => {
  await purchasePlan(platform, 'lifetime');
  device.setState({ clockOffsetMs: TWO_DAYS_MS });
  verifyReceipt.mockRejectedValue(new Error('Store outage'));
  await refreshEntitlement(platform);

  expect(await getTier()).toBe('lifetime');
});

test('an expired receipt does not cancel a plan whose own check failed', async () => {
  await purchasePlan(platform, 'lifetime');
  grantPurchase(device, 'annual');
  verifyReceipt
    .mockRejectedValueOnce(new Error('Store outage'))
    .mockResolvedValueOnce({ tier: 'free', expiresAt: null });
  await refreshEntitlement(platform);

  expect(await getTier()).toBe('lifetime');
});

test('a refund ends the plan, although the store no longer lists its receipt', async () => {
  await purchasePlan(platform, 'lifetime');
  device.setState({ receipts: [] });
  verifyReceipt.mockResolvedValue({ tier: 'free', expiresAt: null });
  await refreshEntitlement(platform);

  expect(await getTier()).toBe('free');
});

test('restoring finds a purchase from another phone', async () => {
  grantPurchase(device, 'lifetime');
  await restorePurchases(platform);

  expect(await getTier()).toBe('lifetime');
});

test('a person who never bought anything causes no request', async () => {
  await refreshEntitlement(platform);

  expect(verifyReceipt).not.toHaveBeenCalled();
});

test('a verified plan is not checked again on the same day', async () => {
  await purchasePlan(platform, 'lifetime');
  await refreshEntitlement(platform);

  expect(verifyReceipt).toHaveBeenCalledTimes(1);
});
