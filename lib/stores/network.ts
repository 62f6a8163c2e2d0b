import { create } from "zustand";
import { watchConnection } from "@/lib/device/network";

export const useNetwork = create(() => ({ online: true }));

/** Keeps `useNetwork` current until the returned function is called. */
export function watchNetwork(): () => void {
  return watchConnection((online) => useNetwork.setState({ online }));
}
