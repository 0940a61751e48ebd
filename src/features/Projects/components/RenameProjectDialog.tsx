import { useMutation } from "@tanstack/react-query";
import noop from "lodash/noop";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { useServices } from "../../../app/services";
import { renameProject } from "../../../application/projects/renameProject";
import { Dialog } from "../../../common/components/Dialog";
import { TextField } from "../../../common/components/TextField";
import { getErrorCode } from "../../../domain/errors";
import {
  MAX_PROJECT_NAME_LENGTH,
  type Project,
} from "../../../domain/model/project";
import { useProjectRefresh } from "../hooks/useProjects";

interface Props {
  project: Project;
  onClose: () => void;
}

export function RenameProjectDialog({ project, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const refreshProject = useProjectRefresh();
  const [name, setName] = useState(project.name);
  const rename = useMutation({
    async mutationFn() {
      await renameProject(services, project.id, name);
      await refreshProject(project.id);
    },
    onSuccess: onClose,
    // The field shows the error in place of the default snackbar.
    onError: noop,
  });
  return (
    <Dialog
      isVisible
      title={t("projects.rename.title")}
      message={t("projects.rename.message")}
      // A stray tap on the scrim must not discard typed text.
      onDismiss={name === project.name ? onClose : undefined}
      actions={[
        { label: t("common.cancel"), variant: "text", onPress: onClose },
        { label: t("common.save"), onPress: () => rename.mutate() },
      ]}
    >
      <TextField
        label={t("projects.rename.field")}
        value={name}
        maxLength={MAX_PROJECT_NAME_LENGTH}
        onChangeText={setName}
        onSubmit={() => rename.mutate()}
        error={
          rename.isError ? t(`errors.${getErrorCode(rename.error)}`) : null
        }
      />
    </Dialog>
  );
}
