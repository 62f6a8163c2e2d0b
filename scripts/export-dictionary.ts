import { program } from "commander";

import { dictionary } from "@/lib/device/bundled-dictionary";
import { ensureData } from "./data/ensure-data";
import { printLine } from "./lookup/print-line";

void program
  .name("npm run -s export-dictionary")
  .description("Prints each verb with its forms and derived words as one line of JSON.")
  .action(async () => {
    await ensureData();
    for (const id of dictionary.listVerbIds()) {
      const { derived, partnerId } = dictionary.getRelated(id);
      const forms = dictionary.getForms(id);
      await printLine(JSON.stringify({ ...dictionary.getVerb(id), partnerId, forms, derived }));
    }
  })
  .parseAsync();
