import "tsx/cjs";
import type { ConfigContext, ExpoConfig } from "expo/config";
import { withLeftToRight } from "./plugins/left-to-right";
import { withoutCloudBackup } from "./plugins/no-cloud-backup";
import { withoutPush } from "./plugins/no-push";
import { withStorageLimit } from "./plugins/storage-limit";

export default function configure({ config }: ConfigContext): ExpoConfig {
  const base = config as ExpoConfig;
  const isDevelopment = process.env.APP_VARIANT === "development";
  // A development build installs beside the release, and draws its tools over the app.
  const idSuffix = isDevelopment ? ".dev" : "";
  const blockedInRelease = isDevelopment ? [] : ["android.permission.SYSTEM_ALERT_WINDOW"];
  const audioPackUrl = process.env.AUDIO_PACK_URL;

  const app: ExpoConfig = {
    ...base,
    name: isDevelopment ? `${base.name} (dev)` : base.name,
    ios: { ...base.ios, bundleIdentifier: `${base.ios?.bundleIdentifier}${idSuffix}` },
    android: {
      ...base.android,
      package: `${base.android?.package}${idSuffix}`,
      blockedPermissions: [...(base.android?.blockedPermissions ?? []), ...blockedInRelease],
    },
    extra: { ...base.extra, ...(audioPackUrl ? { audioPackUrl } : {}) },
  };
  return withoutCloudBackup(withLeftToRight(withStorageLimit(withoutPush(app))));
}
