import { type ReactElement, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollContent } from "../../../common/components/ScrollContent";
import { Text } from "../../../common/components/Text";
import type { ProjectSummary } from "../../../domain/model/project";
import { RemoveProjectDialog } from "../../Settings/components/RemoveProjectDialog";
import { useProjectNavigation } from "../hooks/useProjectNavigation";
import { ProjectCard } from "./ProjectCard";
import { ProjectMenu } from "./ProjectMenu";
import { RecoveryNotices } from "./RecoveryNotices";
import { RenameProjectDialog } from "./RenameProjectDialog";

interface OpenOverlay {
  kind: "menu" | "rename" | "remove";
  project: ProjectSummary;
}

interface Props {
  projects: ProjectSummary[];
  notice: ReactNode;
}

export function ProjectList({ projects, notice }: Props): ReactElement {
  const { t } = useTranslation();
  const { openProject } = useProjectNavigation();
  const [overlay, setOverlay] = useState<OpenOverlay | null>(null);
  const closeOverlay = (): void => setOverlay(null);
  return (
    <>
      <ScrollContent>
        <Text role="heading" variant="title">
          {t("projects.title")}
        </Text>
        {notice}
        <RecoveryNotices projects={projects} />
        {projects.map((project) => (
          <ProjectCard
            key={project.id}
            project={project}
            onOpen={() => void openProject(project)}
            onShowMenu={() => setOverlay({ kind: "menu", project })}
          />
        ))}
      </ScrollContent>
      {overlay?.kind === "menu" && (
        <ProjectMenu
          project={overlay.project}
          onRename={() => setOverlay({ ...overlay, kind: "rename" })}
          onRemove={() => setOverlay({ ...overlay, kind: "remove" })}
          onDismiss={closeOverlay}
        />
      )}
      {overlay?.kind === "rename" && (
        <RenameProjectDialog project={overlay.project} onClose={closeOverlay} />
      )}
      <RemoveProjectDialog
        project={overlay?.kind === "remove" ? overlay.project : null}
        onDismiss={closeOverlay}
      />
    </>
  );
}
