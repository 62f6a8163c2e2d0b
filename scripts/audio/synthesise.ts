import { fork, type ChildProcess } from "node:child_process";
import { availableParallelism } from "node:os";
import path from "node:path";

import type { Clip } from "@/lib/core/audio/clip-index";

const BATCH_SIZE = 200;

function ask(worker: ChildProcess, keys: string[]): Promise<Clip[]> {
  return new Promise((resolve, reject) => {
    const fail = (): void => reject(new Error("The speech synthesiser stopped"));
    worker.once("exit", fail).once("message", (clips: Clip[]) => {
      worker.off("exit", fail);
      resolve(clips);
    });
    worker.send(keys);
  });
}

/** Makes the clips on every core, and hands them over a batch at a time. */
export async function synthesise(keys: string[], onBatch: (clips: Clip[]) => void): Promise<void> {
  const waiting = [...keys];
  const count = Math.min(availableParallelism(), Math.ceil(keys.length / BATCH_SIZE));
  const workers = Array.from({ length: count }, () =>
    fork(path.join(__dirname, "voice-worker.ts"), {
      execArgv: ["--require", "tsx/cjs"],
      serialization: "advanced",
    }),
  );
  try {
    await Promise.all(
      workers.map(async (worker) => {
        while (waiting.length > 0) onBatch(await ask(worker, waiting.splice(0, BATCH_SIZE)));
      }),
    );
  } finally {
    for (const worker of workers) worker.kill();
  }
}
