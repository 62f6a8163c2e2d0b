import { downloadFile } from "./download-file";

export function shareText(title: string, text: string): Promise<void> {
  downloadFile(new File([text], `${title}.txt`, { type: "text/plain" }));
  return Promise.resolve();
}
