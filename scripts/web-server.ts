import { once } from "node:events";
import { createServer, type Server } from "node:http";
import sirv from "sirv";
import { EXPORT_PATHS, WEB_URL } from "./export-paths";

/** Serves the web export on loopback, with index.html for every route. */
export async function startWebServer(): Promise<Server> {
  const { hostname, port } = new URL(WEB_URL);
  // A verb's id in a route may hold a dot, so no path is taken for a missing file by its look.
  const serve = sirv(EXPORT_PATHS.web, { dev: true, single: true, ignores: false });
  const server = createServer(serve).listen(Number(port), hostname);
  await once(server, "listening");
  return server;
}
