import type { TFunction } from "i18next";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { SharedValue } from "react-native-reanimated";
import { Icon } from "../../../common/components/Icon";
import { Text } from "../../../common/components/Text";
import { addLineBreaks } from "../addLineBreaks";
import type { PlanFile } from "../planTree";
import { PaneButton } from "./PaneButton";
import { PaneCells } from "./PaneCells";
import { ReviewName } from "./ReviewName";

interface Props {
  file: PlanFile;
  dividerPercent: SharedValue<number>;
  onOpenFamily: (familyId: string) => void;
}

function describeFile(t: TFunction, file: PlanFile): string {
  const { name } = file;
  return file.kind === "moved" && file.reviewName !== name
    ? t("plan.file.renamed", { name, reviewName: file.reviewName })
    : t(`plan.file.${file.kind}`, { name });
}

export function PlanFileRow({
  file,
  dividerPercent,
  onOpenFamily,
}: Props): ReactElement {
  const { t } = useTranslation();
  const cellProps = { dividerPercent, depth: file.depth };

  if (file.kind === "existing") {
    return (
      <View accessible role="group" accessibilityLabel={describeFile(t, file)}>
        <PaneCells
          {...cellProps}
          original={null}
          review={
            <>
              <Icon name="file-clock-outline" size={16} color="secondary" />
              <View style={styles.name}>
                <Text variant="detail" color="secondary">
                  {addLineBreaks(file.name)}
                </Text>
                <Text variant="chip" color="secondary">
                  {t("plan.file.existingNote")}
                </Text>
              </View>
            </>
          }
        />
      </View>
    );
  }

  const isKept = file.kind === "kept";
  return (
    <PaneButton
      accessibilityLabel={describeFile(t, file)}
      accessibilityHint={t("plan.file.hint")}
      onPress={() => onOpenFamily(file.familyId)}
    >
      <PaneCells
        {...cellProps}
        original={
          <>
            <Icon
              name={isKept ? "check-circle" : "arrow-right"}
              size={16}
              color={isKept ? "success" : "secondary"}
            />
            <Text
              variant={isKept ? "detailStrong" : "detail"}
              color={isKept ? "text" : "secondary"}
              style={styles.name}
            >
              {addLineBreaks(file.name)}
            </Text>
          </>
        }
        review={
          !isKept && (
            <>
              <Icon name="file-outline" size={16} color="primary" />
              <Text variant="detail" style={styles.name}>
                <ReviewName name={file.name} reviewName={file.reviewName} />
              </Text>
            </>
          )
        }
      />
    </PaneButton>
  );
}

const styles = StyleSheet.create({ name: { flex: 1 } });
