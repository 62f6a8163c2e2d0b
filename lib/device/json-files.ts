import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";
import type { PickedFile } from "./picked-file";

/** The picker rejects a second call, which a double tap would make. */
let picking = false;

/** Null if the user cancels. Offers every file, since messengers and drives mislabel JSON. */
export async function pickFile(): Promise<PickedFile | null> {
  if (picking) return null;
  picking = true;
  // Android reads the file where it is, so a film picked by mistake is not copied first.
  const options = { copyToCacheDirectory: Platform.OS === "ios" };
  const { assets } = await getDocumentAsync(options).finally(() => (picking = false));
  const asset = assets?.[0];
  if (!asset) return null;
  const file = new File(asset.uri);
  return { size: asset.size ?? file.size ?? 0, text: () => file.text() };
}

/** Resolves when the share sheet closes. The system does not say whether the file was sent. */
export async function shareJsonFile(name: string, text: string): Promise<void> {
  // The receiving app may read the file after the sheet has closed, so it stays until the next.
  const folder = new Directory(Paths.cache, "shared");
  if (folder.exists) folder.delete();
  folder.create();
  const file = new File(folder, name);
  file.write(text);
  await shareAsync(file.uri, { mimeType: "application/json", dialogTitle: name });
}
