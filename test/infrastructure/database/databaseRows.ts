import type { Database } from "../../../src/application/ports/database";
import type { FileEntry } from "../../../src/domain/model/file";
import type { Project } from "../../../src/domain/model/project";
import { createDatabase } from "../../../src/infrastructure/database/createDatabase";
import type { SqliteConnection } from "../../../src/infrastructure/database/sqliteConnection";
import { createLibsqlConnection } from "../../fakes/libsqlConnection";

export const PROJECT: Project = {
  id: "project",
  name: "Documents",
  directoryDisplayName: "Documents",
  directoryLocationId: "location",
  status: "scanned",
  fileCount: 0,
  createdAt: 1,
  updatedAt: 1,
  scannedAt: null,
  isFreeProject: true,
};

export function createFileEntry(
  id: string,
  overrides: Partial<FileEntry> = {},
): FileEntry {
  return {
    id,
    projectId: PROJECT.id,
    relativePath: `${id}.txt`,
    name: `${id}.txt`,
    sizeBytes: 10,
    modifiedAt: Date.UTC(2026, 0, 1),
    sha256: "0".repeat(64),
    location: "original",
    reviewPath: null,
    familyId: "family",
    choice: null,
    tokens: [id],
    markers: [],
    versionNumber: null,
    versionLabel: null,
    isDuplicate: false,
    score: 10,
    reasons: [{ signal: "recency", code: "newest", points: 10 }],
    role: "keep",
    retentionReason: null,
    supersededByFileId: null,
    ...overrides,
  };
}

export async function createDatabaseWithProject(
  connection: SqliteConnection = createLibsqlConnection(),
): Promise<Database> {
  const database = createDatabase(connection);
  await database.runMigrations();
  await database.projects.insert(PROJECT);
  return database;
}
