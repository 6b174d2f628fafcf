import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
} from 'expo/config-plugins';

const { Colors, Styles } = AndroidConfig;
const ATTRIBUTE_NAME = 'colorAccent';

/**
 * Sets the theme color of the system date and time pickers, the text cursor and the selection
 * handles. The generated theme is `DayNight`, so Android selects `dark` with the system setting.
 */
const withAccentColor: ConfigPlugin<{ light: string; dark: string }> = (
  config,
  { light, dark },
) => {
  config = withAndroidColors(config, (modConfig) => {
    Colors.assignColorValue(modConfig.modResults, { name: ATTRIBUTE_NAME, value: light });
    return modConfig;
  });
  config = withAndroidColorsNight(config, (modConfig) => {
    Colors.assignColorValue(modConfig.modResults, { name: ATTRIBUTE_NAME, value: dark });
    return modConfig;
  });
  return withAndroidStyles(config, (modConfig) => {
    modConfig.modResults = Styles.assignStylesValue(modConfig.modResults, {
      add: true,
      parent: Styles.getAppThemeGroup(),
      name: ATTRIBUTE_NAME,
      value: `@color/${ATTRIBUTE_NAME}`,
    });
    return modConfig;
  });
};

export default withAccentColor;
