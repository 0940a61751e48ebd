/** "Contracts" and "Review/Leases" give "Contracts › Review › Leases". */
export function formatLocation(rootName: string, path: string): string {
  return [rootName, ...path.split("/")].filter(Boolean).join("\u00a0› ");
}
