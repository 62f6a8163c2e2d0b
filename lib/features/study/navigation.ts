import { router } from "expo-router";
import type { SessionKind } from "@/lib/core/exercises/session";

export function openSession(kind: SessionKind): void {
  router.navigate({ pathname: "/session/[kind]", params: { kind } });
}

export function returnToHub(): void {
  router.dismissTo("/study");
}
