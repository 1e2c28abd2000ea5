const keptMs = 60_000;

/** A browser downloads the file. */
export function shareFile(name: string, mimeType: string, content: ArrayBuffer): Promise<void> {
  const href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), keptMs);
  return Promise.resolve();
}

/** Downloads are the user's own, and the app keeps no copy. */
export function forgetSharedFiles(): void {}
