const { checklist, fence, metresNorth, stored, trialFrom } = require('../support/data');
const { newDevice, startProcess } = require('./support/host');

describe.each(['ios', 'android'])('the %s release bundle', (platform) => {
  let device;
  const onDisk = () => JSON.parse(device.disk['lcr:checklists']).data;
  const ticks = () =>
    onDisk()[0]
      .items.filter((item) => item.confirmed)
      .map((item) => item.title);

  async function launch(disk, ms) {
    if (disk) device = newDevice(disk);
    const app = startProcess(platform, device);
    await app.open(ms);
    return app;
  }

  afterEach(() => expect(device.errors).toEqual([]));

  test('takes a new user from Welcome to a tick in each view, and has both after a restart', async () => {
    const app = await launch({});
    expect(app.shows('Did I lock the door?')).toBe(true);
    await app.tap('Start from template', 'Home lockup', 'Done', 'confirm-button');
    expect([app.shows('1 / 8'), ticks()]).toEqual([true, ['Stove off']]);
    await app.tap('List', /^Candles out,/);
    expect(ticks()).toEqual(['Stove off', 'Candles out']);
    expect((await launch()).shows('2 / 8')).toBe(true);
  });

  test('counts a tap that began before swiping and animation had joined, then shows the summary', async () => {
    const app = await launch(stored([checklist({ size: 1 })], { view: 'button' }), 1);
    expect([app.shows('confirm-button'), app.shows('confirm-mark')]).toEqual([true, false]);
    await app.tap('confirm-button');
    expect([ticks(), app.shows('round-summary')]).toEqual([['Item 1'], true]);
  });

  test('opens every screen', async () => {
    const app = await launch(stored([checklist({ confirmed: 2 })], { entitlement: trialFrom(1) }));
    for (const [names, proof] of [
      [['Reset', 'Reset', /^Last round/], /no longer count/],
      [['Back', 'Library'], 'New checklist'],
      [['New checklist'], 'Road trip'],
      [['Back', 'Back', 'Settings'], 'Appearance'],
      [['Get Pro'], 'Unlock Pro'],
      [['Back', 'Back', 'Edit'], 'Edit checklist'],
      [['Set location'], /^Tap the map/],
    ]) {
      await app.tap(...names);
      expect([names, app.shows(proof), app.shows('Something went wrong')]).toEqual([names, true, false]);
    }
  });

  test('runs the background task with no screen and no timer, and alerts on leaving', async () => {
    await launch(
      stored([checklist({ confirmed: 3, geo: fence({ lastInsideAt: new Date().toISOString() }) })]),
    );
    device.position = metresNorth(500);
    startProcess(platform, device, 'background');
    const data = { eventType: 2, region: { ...device.regions[0], state: 2 } };
    await device.listeners.task({
      data,
      error: null,
      executionInfo: { eventId: '1', taskName: device.taskName },
    });
    expect(device.posted).toMatchObject([{ title: 'Lockup: you left with 1 open', body: 'Item 4' }]);
    expect([onDisk()[0].geo.exited, device.finishedTasks]).toEqual([true, [device.taskName]]);
  });
});
