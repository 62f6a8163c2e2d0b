import { InvalidArgumentError, program } from "commander";

import { dictionary } from "@/lib/device/bundled-dictionary";
import { FULLY_BUNDLED_VERBS, packKeys } from "./audio/audio-keys";
import { cacheFolder, getClips } from "./audio/clip-cache";
import { writePack } from "./audio/write-pack";
import { ensureData } from "./data/ensure-data";
import { EXPORT_PATHS } from "./export-paths";

function parseVerbs(text: string): number {
  const verbs = Number(text);
  if (Number.isInteger(verbs) && verbs > FULLY_BUNDLED_VERBS) return verbs;
  throw new InvalidArgumentError(`Give more than the ${FULLY_BUNDLED_VERBS} that are bundled.`);
}

async function buildPack(folder: string, { verbs }: { verbs?: number }): Promise<void> {
  await ensureData();
  const clips = await getClips(packKeys(dictionary, verbs), cacheFolder("pack"));
  const { size } = writePack(folder, clips, dictionary.version);
  console.log(`${clips.length} clips, ${(size / 1e6).toFixed(1)} MB, in ${folder}`);
}

void program
  .description("Writes every clip that the app does not ship with, for a static server")
  .argument("[folder]", "where to write the pack", EXPORT_PATHS.audioPack)
  .option("--verbs <count>", "only this many of the commonest verbs, for a trial", parseVerbs)
  .action(buildPack)
  .parseAsync();
