import { useFocusEffect } from "@react-navigation/native";
import { type ReactElement, useCallback } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Button } from "../../../common/components/Button";
import { Screen } from "../../../common/components/Screen";
import { ChooseDirectoryFooter } from "../components/ChooseDirectoryFooter";
import { CreationErrorBanner } from "../components/CreationErrorBanner";
import { NewProjectPrompt } from "../components/NewProjectPrompt";
import { ProjectList } from "../components/ProjectList";
import { ProjectsAppBar } from "../components/ProjectsAppBar";
import { QueryContent } from "../components/QueryContent";
import { Welcome } from "../components/Welcome";
import { useNewProjectFlow } from "../hooks/useNewProjectFlow";
import { useProjectCreation } from "../hooks/useProjectCreation";
import { useProjects } from "../hooks/useProjects";

export function ProjectsScreen(): ReactElement {
  const { t } = useTranslation();
  const projectsQuery = useProjects();
  const creation = useProjectCreation();
  const flow = useNewProjectFlow(creation);
  const { refetch } = projectsQuery;
  useFocusEffect(useCallback(() => void refetch(), [refetch]));

  const notice = <CreationErrorBanner creation={creation} />;
  const footer =
    projectsQuery.data?.length === 0 ? (
      <ChooseDirectoryFooter onPress={flow.startNewProject} />
    ) : (
      <Button
        icon="plus"
        label={t("projects.newProject")}
        onPress={flow.startNewProject}
        style={styles.newProjectButton}
      />
    );

  return (
    <Screen
      hasBackdrop
      header={<ProjectsAppBar />}
      footer={projectsQuery.isSuccess && footer}
    >
      <QueryContent query={projectsQuery}>
        {(projects) =>
          projects.length === 0 ? (
            <Welcome notice={notice} />
          ) : (
            <ProjectList projects={projects} notice={notice} />
          )
        }
      </QueryContent>
      <NewProjectPrompt flow={flow} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  newProjectButton: { alignSelf: "flex-end" },
});
