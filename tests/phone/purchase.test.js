import { checklist, FREE, stored } from '../support/data';
import { device } from './support/device';
import { launch, NOW, onDisk, pass } from './support/phone';
import { press, screen, sees } from './support/user';

async function openPaywall(outcome) {
  await launch({
    ...stored([checklist({ at: NOW })], { entitlement: FREE }),
    'billing-stand-in:outcome': outcome,
  });
  await press('Library');
  await press('New checklist');
}

test('cancelled, offline and failed each have their own words, and change nothing', async () => {
  await openPaywall();
  for (const [outcome, words] of Object.entries({
    cancelled: /You cancelled/,
    offline: /can’t be reached/,
    failed: /purchase failed/,
  })) {
    device.disk['billing-stand-in:outcome'] = outcome;
    await press('Buy Pro');
    expect([sees(words), onDisk('entitlement')]).toEqual([true, FREE]);
  }
});

test('a slow store times out, and its late success still unlocks', async () => {
  await openPaywall('slow');
  await press('Buy Pro');
  expect(screen().getByLabelText('Waiting for the store')).toBeTruthy();
  await pass(10_000);
  expect([sees(/taking too long/), onDisk('entitlement')]).toEqual([true, FREE]);
  await pass(5000);
  await pass(1000);
  expect([onDisk('entitlement').proPurchased, sees('Library'), sees(/^Pro is unlocked/)]).toEqual([
    true,
    true,
    true,
  ]);
});

test('Buy pressed again while the store is at work buys once', async () => {
  await openPaywall('slow');
  for (const name of ['Buy Pro', 'Back', 'New checklist', 'Buy Pro']) await press(name);
  await pass(30_000);
  expect(device.storage.writes.filter((key) => key === 'billing-stand-in:purchase')).toHaveLength(1);
});

test('Buy pressed again after the timeout joins the purchase still under way', async () => {
  await openPaywall('slow');
  await press('Buy Pro');
  await pass(10_000);
  await press('Buy Pro');
  await pass(30_000);
  expect(device.storage.writes.filter((key) => key === 'billing-stand-in:purchase')).toHaveLength(1);
});

test('a store that fails during Restore says to try again, not that there is no purchase', async () => {
  await openPaywall('failed');
  await press('Restore purchase');
  expect([sees(/try again/), sees(/No earlier purchase/)]).toEqual([true, false]);
  delete device.disk['billing-stand-in:outcome'];
  await press('Restore purchase');
  expect(sees(/No earlier purchase/)).toBe(true);
});
