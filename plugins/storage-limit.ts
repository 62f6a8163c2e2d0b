import { AndroidConfig, withGradleProperties, type ConfigPlugin } from "expo/config-plugins";
import limits from "./limits.json";

/** AsyncStorage holds 6 MB by default. An import needs room for the old data and the new. */
export const withStorageLimit: ConfigPlugin = (config) =>
  withGradleProperties(config, (gradle) => {
    gradle.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradle.modResults,
      "AsyncStorage_db_size_in_MB",
      String(limits.androidStorageMb),
    );
    return gradle;
  });
