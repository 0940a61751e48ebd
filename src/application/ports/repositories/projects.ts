import type { Project, ProjectSummary } from "../../../domain/model/project";

export interface ProjectRepository {
  /** Most recently updated first. */
  listSummaries(): Promise<ProjectSummary[]>;
  findById(projectId: string): Promise<Project | null>;
  insert(project: Project): Promise<void>;
  update(projectId: string, changes: Partial<Project>): Promise<void>;
  /** Also removes every row that belongs to the project. */
  remove(projectId: string): Promise<void>;
}
