import {
  AndroidConfig,
  CodeGenerator,
  withAndroidManifest,
  withAppDelegate,
  withDangerousMod,
  withInfoPlist,
  type ConfigPlugin,
} from "expo/config-plugins";
import { mkdirSync, writeFileSync } from "node:fs";
import path from "node:path";

const RULES_NAME = "data_extraction_rules";

const EXCLUDE_ALL = ["root", "file", "database", "sharedpref", "external"]
  .map((domain) => `    <exclude domain="${domain}" path="." />`)
  .join("\n");

const RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${EXCLUDE_ALL}
  </cloud-backup>
  <device-transfer>
${EXCLUDE_ALL}
  </device-transfer>
</data-extraction-rules>
`;

/** From Android 12, `allowBackup` no longer stops the system copying data to a new phone. */
const withoutAndroidBackup: ConfigPlugin = (config) => {
  const declared = withAndroidManifest(config, (manifest) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest.modResults);
    application.$["android:dataExtractionRules"] = `@xml/${RULES_NAME}`;
    return manifest;
  });
  return withDangerousMod(declared, [
    "android",
    (project) => {
      const folder = path.join(project.modRequest.platformProjectRoot, "app/src/main/res/xml");
      mkdirSync(folder, { recursive: true });
      writeFileSync(path.join(folder, `${RULES_NAME}.xml`), RULES);
      return project;
    },
  ]);
};

const EXCLUDE_DOCUMENTS = `    if var documents = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask).first {
      var values = URLResourceValues()
      values.isExcludedFromBackup = true
      try? documents.setResourceValues(values)
    }`;

/**
 * iOS has no switch like Android's `allowBackup`. AsyncStorage takes a flag; the document folder,
 * which holds the audio pack, has to be marked by the app as it starts.
 */
const withoutIosBackup: ConfigPlugin = (config) => {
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

export const withoutCloudBackup: ConfigPlugin = (config) =>
  withoutAndroidBackup(withoutIosBackup(config));
