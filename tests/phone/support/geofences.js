// The system's side of geofencing.
const { device } = require('./device');

const [INSIDE, OUTSIDE] = [1, 2];

// Test places differ in latitude only.
const stateOf = (region) =>
  Math.abs(device.position.latitude - region.latitude) * 111_195 <= region.radius ? INSIDE : OUTSIDE;

/** Hands an event to the running app. One for a task that it hasn't defined unregisters the task. */
async function deliver(body) {
  const task = device.process.tasks.get(device.taskName);
  if (task) await task(body);
  else device.regions = null;
}

const report = (region) =>
  deliver({
    data: { eventType: stateOf(region), region: { ...region, state: stateOf(region) } },
    error: null,
  });

/** Both platforms send Enter or Exit for every region at each registration and each process start. */
const reportAll = () => Promise.all(device.location.servicesOn ? (device.regions ?? []).map(report) : []);

module.exports = { deliver, report, reportAll, stateOf };
