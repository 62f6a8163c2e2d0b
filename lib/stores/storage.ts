import { create } from "zustand";
import { logError } from "@/lib/device/log";
import { storage } from "@/lib/device/storage";
import { MIGRATIONS } from "./persistence/migrations";
import { UserStorage, type StorageStatus } from "./persistence/user-storage";

export const useStorageStatus = create<StorageStatus>(() => ({
  readFailed: false,
  writeFailed: false,
}));

export const userStorage = new UserStorage({
  store: storage,
  migrations: MIGRATIONS,
  onStatus: (change) => useStorageStatus.setState(change),
  onError: logError,
});
