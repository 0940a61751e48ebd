import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { type ReactElement, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useAppNavigation } from "../../../app/routes";
import { spacing } from "../../../common/theme/tokens";
import type { FamilyWithFiles } from "../../../domain/model/family";
import type { FileEntry } from "../../../domain/model/file";
import { getParentPath } from "../../../domain/paths";
import { useFileOpener } from "../../Projects/hooks/useFileOpener";
import { useProject } from "../../Projects/hooks/useProjects";
import { useEditActions } from "../hooks/useEditActions";
import { useFamilyMembers } from "../hooks/useFamilyMembers";
import { FamilyHeader } from "./FamilyHeader";
import { LIST_PROPS } from "./listProps";
import type { MemberAction } from "./memberActions";
import { MemberCard } from "./MemberCard";
import { MemberMenu } from "./MemberMenu";
import { type MemberSection, MemberSectionHeader } from "./MemberSectionHeader";

export function MemberList({ family, files }: FamilyWithFiles): ReactElement {
  const { id: familyId, projectId } = family;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { submitEdit } = useEditActions(projectId);
  const openFile = useFileOpener(projectId);
  const rootName = useProject(projectId).data?.directoryDisplayName ?? "";
  const {
    rows,
    keep,
    others,
    inReview,
    retention,
    commonParts,
    directoryPaths,
  } = useFamilyMembers(files);
  // The runner-up starts expanded, which shows what a tap on a card reveals.
  const [expandedId, setExpandedId] = useState((others[0] ?? keep)?.id);
  const [menuFile, setMenuFile] = useState<FileEntry | null>(null);
  const listRef = useRef<FlashListRef<FileEntry>>(null);
  const hasSeveralDirectories = directoryPaths.length > 1;

  function runAction(file: FileEntry, action: MemberAction): void {
    if (action === "open") return openFile(file.id);
    if (action === "showMenu") return setMenuFile(file);
    if (action === "restore") {
      return navigation.navigate("History", { projectId });
    }
    void submitEdit({ kind: action, fileId: file.id });
    if (action === "setKeep") {
      // The card moves to the top, and the previous keep shows how to go back.
      setExpandedId(keep?.id);
      listRef.current?.scrollToOffset({ offset: 0, animated: true });
    }
  }

  /** The section that `file` begins, if any. */
  function getSection(file: FileEntry): MemberSection | null {
    if (file === inReview[0]) {
      return {
        title: t("families.detail.inReview", { count: inReview.length }),
      };
    }
    if (file !== others[0]) return null;
    const kind = retention ? "otherFiles" : "otherVersions";
    const keepAllAction = {
      label: t("families.action.keepAll"),
      onPress: () => void submitEdit({ kind: "keepAll", familyId }),
    };
    return {
      title: t(`families.detail.${kind}`, { count: others.length }),
      action: family.pendingFileCount > 0 ? keepAllAction : undefined,
    };
  }

  function renderMember({ item: file }: { item: FileEntry }): ReactElement {
    const section = getSection(file);
    const isExpanded = file.id === expandedId;
    const directoryName = getParentPath(file.relativePath) || rootName;
    return (
      <View style={!section && file !== keep && styles.spacedRow}>
        {section && <MemberSectionHeader {...section} />}
        <MemberCard
          file={file}
          family={family}
          commonParts={commonParts}
          directoryName={hasSeveralDirectories ? directoryName : null}
          isExpanded={isExpanded}
          onToggle={() => setExpandedId(isExpanded ? undefined : file.id)}
          onAction={(action) => runAction(file, action)}
        />
      </View>
    );
  }

  const header = (
    <FamilyHeader
      family={family}
      retention={retention}
      directoryText={
        hasSeveralDirectories
          ? t("families.detail.directoryCount", {
              count: directoryPaths.length,
            })
          : directoryPaths[0] || rootName
      }
      onEdit={(kind) => void submitEdit({ kind, familyId })}
    />
  );
  return (
    <>
      <FlashList
        {...LIST_PROPS}
        ref={listRef}
        data={rows}
        keyExtractor={({ id }) => id}
        renderItem={renderMember}
        ListHeaderComponent={header}
      />
      {menuFile && (
        <MemberMenu
          file={menuFile}
          family={family}
          onSplit={() =>
            void submitEdit({ kind: "split", fileId: menuFile.id })
          }
          onDismiss={() => setMenuFile(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ spacedRow: { paddingTop: spacing.sm } });
