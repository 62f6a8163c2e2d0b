import { program } from "commander";
import { createServer } from "node:http";
import sirv from "sirv";

import { EXPORT_PATHS } from "./export-paths";

function serve(folder: string, { host, port }: { host: string; port: string }): void {
  const files = sirv(folder, { dev: true });
  createServer((request, response) => {
    // The web build reads the pack from another origin.
    response.setHeader("Access-Control-Allow-Origin", "*");
    files(request, response);
  }).listen(Number(port), host, () => console.log(`http://${host}:${port}`));
}

program
  .argument("[folder]", "the pack", EXPORT_PATHS.audioPack)
  .option("--host <address>", "this computer's address, for a phone", "127.0.0.1")
  .option("--port <number>", "the port", "4174")
  .action(serve)
  .parse();
