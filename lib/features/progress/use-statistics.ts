import { useEffect, useState } from "react";
import { Tally } from "@/lib/core/statistics/tally";
import { useAttempts } from "@/lib/stores/attempts";
import type { AttemptLog } from "@/lib/stores/persistence/attempt-log";

/** A new object each time that the tally changes. */
export interface Statistics {
  tally: Tally;
}

/** Reads the history once and then follows new answers. Null while it reads. */
export function useStatistics(): Statistics | null {
  const log = useAttempts((attempts) => attempts.log);
  const [read, setRead] = useState<(Statistics & { log: AttemptLog }) | null>(null);

  useEffect(() => {
    const tally = new Tally(new Date());
    let stage: "reading" | "ready" | "stopped" = "reading";
    const unsubscribe = useAttempts.subscribe(({ latest }, previous) => {
      // A changed grade comes with the same id, and changes no count.
      if (!latest || latest.id === previous.latest?.id) return;
      tally.add(latest);
      if (stage === "ready") setRead({ tally, log });
    });
    void log
      .read((page) => page.forEach((attempt) => tally.add(attempt)))
      .then(() => {
        if (stage === "stopped") return;
        stage = "ready";
        setRead({ tally, log });
      });
    return () => {
      stage = "stopped";
      unsubscribe();
    };
  }, [log]);

  return read?.log === log ? read : null;
}
