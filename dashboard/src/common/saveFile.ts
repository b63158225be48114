import { MINUTE_MS } from "@/utils/duration";

/** Hands `content` to the browser as a download. */
export function saveFile(content: Blob, fileName: string) {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(content);
  link.download = fileName;
  link.click();
  // Safari reads the URL after the click has returned.
  setTimeout(() => URL.revokeObjectURL(link.href), MINUTE_MS);
}
