/** Unless it agrees, a browser may clear the site's storage when the disk runs low. */
export function askToKeepRecords(): void {
  navigator.storage.persist().catch(() => undefined);
}
