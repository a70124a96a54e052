import {
  AndroidConfig,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
  type ConfigPlugin,
  type Mod,
} from 'expo/config-plugins';

const COLOR_NAME = 'colorAccent';

function createColorMod(value: string): Mod<AndroidConfig.Resources.ResourceXML> {
  return (mod) => {
    mod.modResults = AndroidConfig.Colors.assignColorValue(mod.modResults, {
      name: COLOR_NAME,
      value,
    });
    return mod;
  };
}

/** Colours Android's date dialog and text selection handles, which are teal by default. */
const withAccentColor: ConfigPlugin<{ light: string; dark: string }> = (
  config,
  { light, dark },
) => {
  config = withAndroidColors(config, createColorMod(light));
  config = withAndroidColorsNight(config, createColorMod(dark));
  return withAndroidStyles(config, (mod) => {
    mod.modResults = AndroidConfig.Styles.assignStylesValue(mod.modResults, {
      add: true,
      parent: AndroidConfig.Styles.getAppThemeGroup(),
      name: COLOR_NAME,
      value: `@color/${COLOR_NAME}`,
    });
    return mod;
  });
};

export default withAccentColor;
