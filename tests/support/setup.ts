import { memoryStorage as mockStorage } from "./memory-storage";
import { phone as mockPhone, resetPhone } from "./phone";
import { resetStores, trackedZustand as mockZustand } from "./stores";

jest.mock("zustand", () => mockZustand);
jest.mock("@/lib/device/storage", () => ({ storage: mockStorage }));
jest.mock("expo-localization", () => ({
  useLocales: () => [{ languageCode: mockPhone.language }],
}));

beforeEach(() => {
  mockStorage.reset();
  resetPhone();
  resetStores();
});
