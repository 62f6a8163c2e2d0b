import { program } from "commander";

import { dictionary } from "@/lib/device/bundled-dictionary";
import { packKeys } from "./audio/audio-keys";
import { cacheFolder, getClips } from "./audio/clip-cache";
import { writePack } from "./audio/write-pack";
import { ensureData } from "./data/ensure-data";
import { EXPORT_PATHS } from "./export-paths";

async function buildPack(folder: string): Promise<void> {
  await ensureData();
  const clips = await getClips(packKeys(dictionary), cacheFolder("pack"));
  const { size } = writePack(folder, clips, dictionary.version);
  console.log(`${clips.length} clips, ${(size / 1e6).toFixed(1)} MB, in ${folder}`);
}

void program
  .description("Writes every clip that the app does not ship with, for a static server")
  .argument("[folder]", "where to write the pack", EXPORT_PATHS.audioPack)
  .action(buildPack)
  .parseAsync();
