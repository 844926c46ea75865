import {
  checklist,
  daily,
  fence,
  FREE,
  iso,
  manyLists,
  metresNorth,
  ON_OPEN,
  stored,
  trialFrom,
} from '../support/data.js';
import { expect, test } from './app.mjs';

test('acceptance 1: a fresh install shows onboarding and 7 days left', async ({ app, page }) => {
  await app.open();
  for (const text of ['Tap to confirm', 'Double-tap to unconfirm', 'Swipe', '7 days left'])
    await expect(app.text(text)).toBeVisible();
  await page.reload();
  await expect(app.text('Did I lock the door?')).toBeVisible();
});

test('acceptance 2: a template is copied into an editable, active checklist', async ({ app, page }) => {
  await app.open();
  await app.press('Start from template');
  await app.press(/^Home lockup/);
  await expect(app.field('Item title')).toHaveCount(8);
  await app.field('Item title').first().fill('Gas off');
  await app.press('Done');
  await app.tap(app.button);
  await page.reload();
  await expect(app.count).toHaveText('1 / 8');
  await expect(app.text('Undo “Gas off”')).toBeVisible();
  await app.press('Library');
  await expect(page.getByRole('switch', { name: 'Active: Home lockup' })).toBeChecked();
});

test('acceptance 3: tap, swipe, tap reads 2 / 4, and a double-tap makes it 1 / 4', async ({ app }) => {
  await app.open(stored([checklist()], { view: 'button' }));
  await app.tap(app.button);
  await app.swipe(-160);
  await app.tap(app.button);
  await expect(app.count).toHaveText('2 / 4');
  await app.doubleTap(app.button);
  await expect(app.count).toHaveText('1 / 4');
  await expect(app.button).toHaveText('Item 2Tap to confirm');
});

test('acceptance 4: in sequential List view only the first open row responds', async ({ app }) => {
  await app.open(stored([checklist({ sequential: true })]));
  await app.tap(app.row('Item 3'));
  await app.tap(app.row('Item 1'));
  await expect(app.count).toHaveText('1 / 4');
  await expect(app.row('Item 3')).not.toBeChecked();
  await expect(app.row('Item 2')).toContainText('Up next');
});

test('acceptance 5: yesterday’s ticks are gone after 06:00, and never drawn', async ({ app, page }) => {
  await page.clock.setFixedTime('2027-01-06T07:15Z');
  await page.addInitScript(() => {
    const look = () => (window.sawTick ||= Boolean(document.querySelector('[aria-checked=true]')));
    new MutationObserver(look).observe(document, { subtree: true, childList: true, attributes: true });
  });
  await app.open(
    stored([checklist({ confirmed: 4, resetRule: daily('06:00'), at: Date.parse('2027-01-05T22:00Z') })]),
  );
  await expect(app.row('Item 4')).not.toBeChecked();
  await expect(app.count).toHaveText('0 / 4');
  await expect(app.text('Last round: 4 / 4, yesterday 22:00')).toBeVisible();
  await expect(app.text('Daily · resets tomorrow 06:00')).toBeVisible();
  expect(await page.evaluate(() => window.sawTick)).toBe(false);
});

test('acceptance 6: a cold start clears an on-open checklist', async ({ app, page }) => {
  await app.open(stored([checklist({ resetRule: ON_OPEN })]));
  await app.tap(app.row('Item 1'));
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await app.pause();
  await expect(app.count).toHaveText('1 / 4');
  await page.reload();
  await expect(app.count).toHaveText('0 / 4');
});

test('acceptance 7: leaving with an item open alerts once, and not when all are confirmed', async ({
  app,
  page,
  context,
}) => {
  async function goTo(metres) {
    await context.setGeolocation(metresNorth(metres));
    await expect.poll(async () => (await app.stored('checklists'))[0].geo.exited).toBe(metres > 200);
  }
  const alert = page.getByTestId('leave-alert');
  await context.grantPermissions(['geolocation']);
  await app.open(stored([checklist({ confirmed: 3, geo: fence({ alertStyle: 'siren' }) })]));
  await goTo(0);
  const sound = page.waitForRequest(/alert_siren/);
  await goTo(500);
  await expect(alert).toContainText(/You left with 1 open.*Item 4/);
  await expect(page.getByRole('button', { name: 'Settings' })).toHaveCount(0);
  await sound;
  await app.press('Dismiss');
  await goTo(900);
  await expect(alert).toBeHidden();

  await goTo(0);
  await app.tap(app.row('Item 4'));
  await goTo(500);
  await expect(alert).toBeHidden();
});

test('acceptance 8: after the trial one checklist is active, the others locked, and fences disarmed', async ({
  app,
  page,
}) => {
  const lists = manyLists(3, 3, { geo: fence(), at: Date.now() - 60_000 });
  lists[1].lastUsedAt = iso(Date.now());
  await app.open(stored(lists, { entitlement: trialFrom(8) }));
  await app.press(/^Your trial has ended/);
  await expect(app.text('“List 2” stays active, with 2 others locked')).toBeVisible();
  await expect(app.tabs).toHaveCount(0);
  for (const name of ['OK', /^Dismiss/]) await app.press(name);
  await page.reload();
  await expect(app.count).toBeVisible();
  await expect(app.text('Your trial has ended')).toBeHidden();
  expect((await app.stored('checklists')).map(({ isActive, geo }) => [isActive, geo.armed])).toEqual([
    [false, false],
    [true, false],
    [false, false],
  ]);

  await app.press('Library');
  await app.press('View List 1');
  await expect(app.text('read-only without Pro')).toBeVisible();
  await expect(page.getByRole('textbox')).toHaveCount(0);
});

test('acceptance 9: a free user’s second checklist meets the paywall', async ({ app }) => {
  await app.open(stored([checklist()], { entitlement: FREE }), '/library');
  await app.press('New checklist');
  await expect(app.text('Unlock Pro')).toBeVisible();
  await expect(app.text('It takes no money')).toBeVisible();
});

test('acceptance 10: a purchase unlocks Pro, and Restore does after a reinstall', async ({ app, page }) => {
  await app.open(stored(manyLists(2, 2), { entitlement: trialFrom(8) }), '/settings');
  await app.press('Restore purchase');
  await expect(app.text('No earlier purchase')).toBeVisible();
  await app.press('Forest', 'radio');
  await app.tap(page.getByRole('button', { name: 'Buy Pro' }), 2);
  await expect(app.text('Pro is unlocked for good')).toBeVisible();
  await app.press('Back');
  await expect(app.tabs).toHaveCount(2);

  await page.evaluate(() =>
    Object.keys(localStorage).forEach((key) => key.startsWith('lcr:') && localStorage.removeItem(key)),
  );
  await page.goto('/settings');
  await expect(app.text('7 days left')).toBeVisible();
  await app.press('Restore purchase');
  await expect(app.text('Pro is unlocked for good')).toBeVisible();
});

test('acceptance 11: the name Cabin and the Forest theme show, and outlast a restart', async ({
  app,
  page,
}) => {
  await app.open(stored([checklist()]));
  await expect(page.getByRole('heading', { name: 'My Checklists' })).toHaveCSS('color', 'rgb(24, 90, 157)');
  await app.press('Settings');
  await app.field('App name').fill('Cabin');
  await app.press('Forest', 'radio');
  await app.press('Back');
  const header = page.getByRole('heading', { name: 'Cabin' });
  await expect(header).toHaveCSS('color', 'rgb(63, 92, 28)');
  await page.reload();
  await expect(header).toHaveCSS('color', 'rgb(63, 92, 28)');
});

test('acceptance 12: with location denied a fence is saved disarmed, with an explanation', async ({
  app,
  page,
  context,
}) => {
  await context.grantPermissions([]);
  await app.open(stored([checklist()]));
  await app.press('Edit');
  await app.press('Set location');
  await app.field('Coordinates').fill('51.5, -0.12');
  await app.press('Save');
  await expect(page.getByRole('dialog')).toContainText('Location access is off');
  await app.press('OK');
  await expect(app.text('off until you allow precise location')).toBeVisible();
  expect((await app.stored('checklists'))[0].geo).toMatchObject({
    latitude: 51.5,
    radiusM: 200,
    armed: false,
  });
});
