const { device } = require('../device');

module.exports = {
  defineTask: (name, task) => device.process.tasks.set(name, task),
  isTaskRegisteredAsync: async (name) => device.regions !== null && name === device.taskName,
  async unregisterTaskAsync() {
    device.regions = null;
  },
};
