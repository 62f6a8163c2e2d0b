import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from "expo/config-plugins";

/**
 * expo-localization turns mirroring off only as its module loads. By then, on the first launch on
 * a phone set to Hebrew, Android has measured the first screen as right-to-left.
 */
export const withLeftToRight: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifest) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest.modResults);
    application.$["android:supportsRtl"] = "false";
    return manifest;
  });
