import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { pickFile, shareJsonFile } from "./json-files";

jest.unmock("./json-files");
jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const picker = jest.mocked(getDocumentAsync);

beforeEach(() => jest.clearAllMocks());

test("a file is offered and read whatever its name and type", async () => {
  const file = new File(Paths.cache, "backup.bin");
  file.write("{}");
  const asset = { uri: file.uri, name: file.name, mimeType: "application/octet-stream", size: 2 };
  picker.mockResolvedValue({ canceled: false, assets: [{ ...asset, lastModified: 0 }] });
  const picked = await pickFile();
  expect(picker.mock.calls[0]?.[0]).not.toHaveProperty("type");
  expect([picked?.size, await picked?.text()]).toEqual([2, "{}"]);
});

test("a double tap opens one picker, and cancelling gives nothing", async () => {
  picker.mockResolvedValue({ canceled: true, assets: null });
  expect(await Promise.all([pickFile(), pickFile()])).toEqual([null, null]);
  expect(picker).toHaveBeenCalledTimes(1);
});

test("the shared file holds the text, and stays until the next is shared", async () => {
  await shareJsonFile("first.json", "[1]");
  await shareJsonFile("second.json", "[2]");
  const [first, second] = jest.mocked(shareAsync).mock.calls.map(([uri]) => new File(uri));
  expect(first?.exists).toBe(false);
  expect([second?.name, await second?.text()]).toEqual(["second.json", "[2]"]);
});
