import { mkdtempSync, rmSync } from "node:fs";
import { createServer, type RequestListener } from "node:http";
import type { AddressInfo } from "node:net";
import { tmpdir } from "node:os";
import path from "node:path";
import sirv from "sirv";

/** A real static server on loopback, over an empty folder for `writePack` to fill. */
export async function startPackHost() {
  const folder = mkdtempSync(path.join(tmpdir(), "audio-pack-"));
  const files = sirv(folder, { dev: true });
  /** The names asked for, in order. */
  const requests: string[] = [];
  /** Answers for a name in place of its file. */
  const faults = new Map<string, RequestListener>();

  const server = createServer((request, response) => {
    const name = /[^/?]+/.exec(request.url ?? "")?.[0] ?? "";
    requests.push(name);
    response.setHeader("Access-Control-Allow-Origin", "*");
    (faults.get(name) ?? files)(request, response);
  });
  await new Promise<void>((resolve) => server.listen(0, "127.0.0.1", resolve));

  function close() {
    server.close();
    server.closeAllConnections();
    rmSync(folder, { recursive: true, force: true });
  }
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}/`;
  return { url, folder, requests, faults, close };
}

export type PackHost = Awaited<ReturnType<typeof startPackHost>>;
