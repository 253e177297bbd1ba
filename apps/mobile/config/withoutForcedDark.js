const { AndroidConfig, withAndroidStyles } = require('expo/config-plugins');

/** Some makers' phones invert a light app's colours in dark mode unless its theme forbids that. */
module.exports = (config) =>
  withAndroidStyles(config, (mod) => {
    mod.modResults = AndroidConfig.Styles.assignStylesValue(mod.modResults, {
      add: true,
      parent: AndroidConfig.Styles.getAppThemeGroup(),
      name: 'android:forceDarkAllowed',
      value: 'false',
      targetApi: '29',
    });
    return mod;
  });
