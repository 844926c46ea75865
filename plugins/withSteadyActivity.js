const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const CHANGES = ['smallestScreenSize', 'density', 'fontScale', 'locale', 'layoutDirection'];

/** Android remakes the activity on a change that it doesn't claim, which would count as an opening and clear ticks. */
module.exports = function withSteadyActivity(config) {
  return withAndroidManifest(config, (mod) => {
    const { $: activity } = AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults);
    const claimed = activity['android:configChanges'].split('|');
    activity['android:configChanges'] = [...new Set([...claimed, ...CHANGES])].join('|');
    return mod;
  });
};
