import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { lazyBundle } from "@/lib/core/dictionary/bundle";
import type { Bundle, BundleLoaders } from "@/lib/core/dictionary/bundle";
import { DATA_FOLDER } from "./ensure-data";

/** The built sections, each read from its file on first use, with no module cache in between. */
export function readBundle(): Bundle {
  const loaders = readdirSync(DATA_FOLDER)
    .filter((file) => file.endsWith(".json"))
    .map((file) => [
      path.basename(file, ".json"),
      (): unknown => JSON.parse(readFileSync(path.join(DATA_FOLDER, file), "utf8")),
    ]);
  return lazyBundle(Object.fromEntries(loaders) as BundleLoaders);
}
