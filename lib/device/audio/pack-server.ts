import { CryptoDigestAlgorithm, digest } from "expo-crypto";
import { PackError, type PackServer, type Transfer } from "@/lib/core/audio/download-pack";
import { MANIFEST_NAME } from "@/lib/core/audio/pack-format";

/** A slow server is waited for; one that sends nothing for this long is given up. */
const STALL_MS = 30_000;

async function readBody(
  body: ReadableStream<Uint8Array>,
  maxSize: number,
  onChunk: (received: number) => void,
): Promise<Uint8Array<ArrayBuffer>> {
  const bytes = new Uint8Array(maxSize);
  const reader = body.getReader();
  let received = 0;
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    if (received + chunk.value.length > maxSize) throw new PackError("damaged", "too long");
    bytes.set(chunk.value, received);
    received += chunk.value.length;
    onChunk(received);
  }
  return received === maxSize ? bytes : bytes.slice(0, received);
}

function rejectOnAbort(signal: AbortSignal): Promise<never> {
  return new Promise((_, reject) => {
    const fail = (): void => reject(new Error("Aborted"));
    if (signal.aborted) fail();
    signal.addEventListener("abort", fail);
  });
}

async function get(url: string, transfer: Transfer): Promise<Uint8Array<ArrayBuffer>> {
  const request = new AbortController();
  const abort = (): void => request.abort();
  let stall = setTimeout(abort, STALL_MS);
  transfer.signal.addEventListener("abort", abort);
  if (transfer.signal.aborted) abort();
  try {
    const response = await fetch(url, {
      signal: request.signal,
      credentials: "omit",
      cache: "no-store",
    });
    if (!response.ok || !response.body) throw new PackError("refused", response.status);
    const reading = readBody(response.body, transfer.maxSize, (received) => {
      clearTimeout(stall);
      stall = setTimeout(abort, STALL_MS);
      transfer.onProgress?.(received);
    });
    // On iOS, a body that fails before its first read never ends, and no longer heeds the signal.
    return await Promise.race([reading, rejectOnAbort(request.signal)]);
  } catch (error) {
    abort();
    throw error instanceof PackError ? error : new PackError("unreachable", error);
  } finally {
    clearTimeout(stall);
    transfer.signal.removeEventListener("abort", abort);
  }
}

async function sha256Hex(bytes: Uint8Array<ArrayBuffer>): Promise<string> {
  const hash = new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes));
  return Array.from(hash, (byte) => byte.toString(16).padStart(2, "0")).join("");
}

/** The folder at `address`. These are the app's only requests. */
export function packServerAt(address: string): PackServer {
  const folder = address.replace(/\/+$/, "");
  return {
    get(name, transfer) {
      // A phone ignores `cache`, and the manifest is the one file that changes under its name.
      const query = name === MANIFEST_NAME ? `?${Date.now()}` : "";
      return get(`${folder}/${name}${query}`, transfer);
    },
    sha256Hex,
  };
}
