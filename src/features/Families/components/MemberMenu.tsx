import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useAppNavigation } from "../../../app/routes";
import {
  ActionSheet,
  type SheetAction,
} from "../../../common/components/ActionSheet";
import type { Family } from "../../../domain/model/family";
import type { FileEntry } from "../../../domain/model/file";

interface Props {
  file: FileEntry;
  family: Family;
  onSplit: () => void;
  onDismiss: () => void;
}

export function MemberMenu({
  file,
  family,
  onSplit,
  onDismiss,
}: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const actions: SheetAction[] = [
    {
      icon: "call-merge",
      label: t("families.action.moveToFamily"),
      description: t("families.action.moveToFamilyHint"),
      onPress: () =>
        navigation.navigate("MoveToFamily", {
          projectId: family.projectId,
          familyId: family.id,
          fileId: file.id,
        }),
    },
  ];
  if (family.memberCount - family.reviewFileCount > 1) {
    actions.push({
      icon: "call-split",
      label: t("families.action.split"),
      description: t("families.action.splitHint"),
      onPress: onSplit,
    });
  }
  return (
    <ActionSheet
      isVisible
      title={file.name}
      actions={actions}
      onDismiss={onDismiss}
    />
  );
}
