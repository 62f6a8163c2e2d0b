import path from "node:path";

const root = path.resolve(process.env.EXPORT_DIR ?? "dist");

/** Where the builds go. `EXPORT_DIR` lets several builds of one tree run at once. */
export const EXPORT_PATHS = {
  web: path.join(root, "web"),
  native: path.join(root, "native"),
  audioPack: path.join(root, "audio-pack"),
  testResults: path.join(root, "test-results"),
};

/** Where the web export is served. */
export const WEB_URL = `http://127.0.0.1:${process.env.WEB_PORT ?? 4173}`;
