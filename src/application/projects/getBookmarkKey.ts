/** The secure storage key of a project's directory bookmark. */
export function getBookmarkKey(projectId: string): string {
  return `directoryBookmark.${projectId}`;
}
