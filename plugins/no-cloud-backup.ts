import {
  CodeGenerator,
  withAppDelegate,
  withInfoPlist,
  type ConfigPlugin,
} from "expo/config-plugins";

const EXCLUDE_DOCUMENTS = `    if var documents = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask).first {
      var values = URLResourceValues()
      values.isExcludedFromBackup = true
      try? documents.setResourceValues(values)
    }`;

/**
 * iOS has no switch like Android's `allowBackup`. AsyncStorage takes a flag; the document folder,
 * which holds the audio pack, has to be marked by the app as it starts.
 */
export const withoutCloudBackup: ConfigPlugin = (config) => {
  const flagged = withInfoPlist(config, (plist) => {
    plist.modResults.RCTAsyncStorageExcludeFromBackup = true;
    return plist;
  });
  return withAppDelegate(flagged, (delegate) => {
    delegate.modResults.contents = CodeGenerator.mergeContents({
      src: delegate.modResults.contents,
      newSrc: EXCLUDE_DOCUMENTS,
      tag: "no-cloud-backup",
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: "//",
    }).contents;
    return delegate;
  });
};
