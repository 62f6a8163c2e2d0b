import type { Attempt } from "@/lib/core/user-data/attempt";

export function makeAttempt(index: number, change: Partial<Attempt> = {}): Attempt {
  return {
    id: `attempt-${String(index).padStart(28, "0")}`,
    verbId: "ktb-paal",
    formId: "ktb-paal:past.1s",
    exercise: "heRu",
    correct: true,
    grade: null,
    at: new Date(Date.UTC(2026, 0, 1, 10, index)).toISOString(),
    ms: 1500,
    ...change,
  };
}

export function makeAttempts(count: number): Attempt[] {
  return Array.from({ length: count }, (_, index) => makeAttempt(index));
}
