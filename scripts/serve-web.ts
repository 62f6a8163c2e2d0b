import { WEB_URL } from "./export-paths";
import { startWebServer } from "./web-server";

void startWebServer().then(() => console.log(WEB_URL));
