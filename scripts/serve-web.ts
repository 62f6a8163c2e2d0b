/** Serves the web export on loopback, with index.html for every route. */
import { createServer } from "node:http";
import sirv from "sirv";
import { EXPORT_PATHS, WEB_URL } from "./export-paths";

const { hostname, port } = new URL(WEB_URL);
// A verb's id in a route may hold a dot, so no path is taken for a missing file by its look.
const serve = sirv(EXPORT_PATHS.web, { dev: true, single: true, ignores: false });

createServer(serve).listen(Number(port), hostname, () => console.log(WEB_URL));
