import { Argument, program } from "commander";
import { spawnSync } from "node:child_process";
import { copyFileSync } from "node:fs";
import path from "node:path";
import { EXPORT_PATHS } from "./export-paths";

function expoExport(folder: string, options: string[]): void {
  const command = ["scripts/expo.mjs", "export", "--output-dir", folder, ...options];
  const { status } = spawnSync(process.execPath, command, { stdio: "inherit" });
  if (status !== 0) process.exit(status ?? 1);
}

function exportWeb(): void {
  const folder = EXPORT_PATHS.web;
  expoExport(folder, ["--platform", "web"]);
  // Hosts with no single-page mode answer a deep link with this file.
  copyFileSync(path.join(folder, "index.html"), path.join(folder, "404.html"));
}

function exportNative(): void {
  // Hermes's compiler is not published for Linux on Arm.
  const hasCompiler = process.platform !== "linux" || process.arch === "x64";
  const platforms = ["--platform", "android", "--platform", "ios"];
  expoExport(EXPORT_PATHS.native, hasCompiler ? platforms : [...platforms, "--no-bytecode"]);
}

program
  .addArgument(new Argument("<target>").choices(["web", "native"]))
  .action((target: string) => (target === "web" ? exportWeb() : exportNative()))
  .parse();
