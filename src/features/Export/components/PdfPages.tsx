import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useAppNavigation } from "../../../app/routes";
import { useServices } from "../../../app/services";
import { Button } from "../../../common/components/Button";
import { Chip } from "../../../common/components/Chip";
import { IconTile } from "../../../common/components/IconTile";
import { ScrollContent } from "../../../common/components/ScrollContent";
import { StateMessage } from "../../../common/components/StateMessage";
import { spacing } from "../../../common/theme/tokens";
import { usePalette } from "../../../common/theme/usePalette";

/** The pages of one PDF, with the current page number floating over them. */
export function PdfPages({ uri }: { uri: string }): ReactElement {
  const { t } = useTranslation();
  const { PdfView } = useServices();
  const navigation = useAppNavigation();
  const backgroundColor = usePalette().border;
  const [position, setPosition] = useState<{
    pageNumber: number;
    pageCount: number;
  } | null>(null);
  const [isUnreadable, setIsUnreadable] = useState(false);

  if (isUnreadable) {
    return (
      <ScrollContent isCentered>
        <StateMessage
          artwork={<IconTile isHero icon="file-alert-outline" tone="error" />}
          title={t("export.preview.unreadable.title")}
          message={t("export.preview.unreadable.message")}
        >
          <Button
            variant="tonal"
            label={t("export.preview.unreadable.action")}
            onPress={() => navigation.goBack()}
          />
        </StateMessage>
      </ScrollContent>
    );
  }

  return (
    <View style={[styles.pages, { backgroundColor }]}>
      <PdfView
        uri={uri}
        backgroundColor={backgroundColor}
        onPageChange={(pageNumber, pageCount) =>
          setPosition({ pageNumber, pageCount })
        }
        onError={() => setIsUnreadable(true)}
      />
      <View style={styles.pageNumber}>
        <Chip
          tone="solid"
          label={
            position ? t("audit.pageNumber", position) : t("common.loading")
          }
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pages: { flex: 1, paddingHorizontal: spacing.md },
  pageNumber: {
    position: "absolute",
    bottom: spacing.lg,
    alignSelf: "center",
    pointerEvents: "none",
  },
});
