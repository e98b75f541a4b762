/** Long enough for the browser to have read the file. */
const KEPT_MS = 60_000;

export async function saveFile(
  name: string,
  mimeType: string,
  content: ArrayBuffer,
): Promise<void> {
  const href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), KEPT_MS);
}
