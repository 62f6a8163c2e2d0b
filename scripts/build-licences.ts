import { existsSync, mkdirSync, readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import type { Options } from "license-ripper";
import type { LibraryLicences } from "@/lib/device/bundled-licences";
import { digestFiles, ROOT, writeWhole } from "./files";

const OUTPUT_FILE = path.join(ROOT, "assets/generated/licences.json");
/** The digest of the inputs of the last finished build. */
const STAMP_FILE = path.join(ROOT, "assets/generated/licences-inputs.txt");

interface Lock {
  packages: Record<string, { name?: string; license?: string; dev?: boolean }>;
}

/** Without an override, license-ripper goes online for a text that a package does not ship. */
function offlineOverrides({ packages }: Lock): Options["overrides"] {
  const overrides: Options["overrides"] = {};
  for (const [location, { name, license = "", dev }] of Object.entries(packages)) {
    const folder = path.join(ROOT, location);
    if (location === "" || dev || !existsSync(folder)) continue;
    if (readdirSync(folder).some((file) => /licen[cs]e|copying|notice/i.test(file))) continue;
    const packageName = name ?? location.replace(/.*node_modules\//, "");
    overrides[packageName] = { licenseExpression: license, licenses: [{ text: "" }] };
  }
  return overrides;
}

async function collect(lock: Lock): Promise<LibraryLicences> {
  const { compress, ripAll } = await import("license-ripper");
  const options = { includeRepository: true, overrides: offlineOverrides(lock) };
  const { resolved } = await ripAll(ROOT, options);
  for (const library of resolved) {
    // A README's section mostly repeats the name of the licence.
    library.licenses = library.licenses.filter(({ source, text }) => source !== "readme" && text);
  }
  const { packages, licenseText } = compress(
    resolved.sort((a, b) => a.name.localeCompare(b.name, "en")),
  );
  return {
    libraries: packages.map(({ name, version, licenseExpression, repository, licenses }) => ({
      name,
      version,
      licence: licenseExpression,
      repository,
      texts: licenses.map(({ text }) => text),
    })),
    texts: licenseText,
  };
}

async function main(): Promise<void> {
  const digest = digestFiles(["package-lock.json", "scripts/build-licences.ts"]);
  const built = existsSync(OUTPUT_FILE) && existsSync(STAMP_FILE);
  if (built && readFileSync(STAMP_FILE, "utf8") === digest) return;
  console.error("Collecting licences…");
  const lock = readFileSync(path.join(ROOT, "package-lock.json"), "utf8");
  const licences = await collect(JSON.parse(lock) as Lock);
  mkdirSync(path.dirname(OUTPUT_FILE), { recursive: true });
  writeWhole(OUTPUT_FILE, JSON.stringify(licences));
  writeWhole(STAMP_FILE, digest);
}

void main();
