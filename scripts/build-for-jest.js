const { execSync } = require("node:child_process");

/** Lets `npx jest` run by itself. It returns at once when the assets are up to date. */
module.exports = function buildAssets() {
  execSync("npm run -s setup", { stdio: "inherit" });
};
