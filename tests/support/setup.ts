import * as mockAudio from "./fake-audio";
import { fakeNetwork as mockNetwork, resetNetwork } from "./fake-network";
import { fakeNotifications as mockNotifications, resetNotifications } from "./fake-notifications";
import { memoryStorage as mockStorage } from "./memory-storage";
import { phone as mockPhone, resetPhone } from "./phone";
import { resetStores, trackedZustand as mockZustand } from "./stores";

jest.mock("zustand", () => mockZustand);
jest.mock("@/lib/device/storage", () => ({ storage: mockStorage }));
jest.mock("@/lib/device/audio/bundled-clips", () => mockAudio.fakeBundledClips);
jest.mock("@/lib/device/audio/player", () => mockAudio.fakePlayer);
jest.mock("@/lib/device/audio/voice", () => mockAudio.fakeVoice);
jest.mock("@/lib/device/network", () => mockNetwork);
jest.mock("expo-notifications", () => mockNotifications);
jest.mock("expo-crypto", () => ({
  getRandomBytes: jest.requireActual<{ randomBytes: unknown }>("node:crypto").randomBytes,
}));
jest.mock("expo-localization", () => ({
  useLocales: () => [{ languageCode: mockPhone.language }],
}));

beforeEach(() => {
  mockStorage.reset();
  resetPhone();
  mockAudio.resetAudio();
  resetNetwork();
  resetNotifications();
  resetStores();
});
