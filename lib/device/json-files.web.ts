import { getDocumentAsync } from "expo-document-picker";
import { downloadFile } from "./download-file";
import type { PickedFile } from "./picked-file";

export async function pickFile(): Promise<PickedFile | null> {
  const { assets } = await getDocumentAsync({ base64: false });
  return assets?.[0]?.file ?? null;
}

export function shareJsonFile(name: string, text: string): Promise<void> {
  downloadFile(new File([text], name, { type: "application/json" }));
  return Promise.resolve();
}
