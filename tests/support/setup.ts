import "react-native-gesture-handler/jestSetup";
import * as mockAudio from "./fake-audio";
import { fakeJsonFiles as mockJsonFiles, resetFiles } from "./fake-files";
import { fakeNetwork as mockNetwork, resetNetwork } from "./fake-network";
import { fakeNotifications as mockNotifications, resetNotifications } from "./fake-notifications";
import { memoryPackFolder as mockPackFolder, resetPackDisk } from "./memory-pack-folder";
import { memoryStorage as mockStorage } from "./memory-storage";
import { phone as mockPhone, resetPhone } from "./phone";
import { resetStores, trackedZustand as mockZustand } from "./stores";

jest.mock("zustand", () => mockZustand);
jest.mock("@/lib/device/storage", () => ({ storage: mockStorage }));
jest.mock("@/lib/device/audio/bundled-clips", () => mockAudio.fakeBundledClips);
jest.mock("@/lib/device/audio/pack-folder", () => mockPackFolder);
jest.mock("@/lib/device/audio/player", () => mockAudio.fakePlayer);
jest.mock("@/lib/device/audio/voice", () => mockAudio.fakeVoice);
jest.mock("@/lib/device/json-files", () => mockJsonFiles);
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
  resetFiles();
  resetNetwork();
  resetPackDisk();
  resetNotifications();
  resetStores();
});
