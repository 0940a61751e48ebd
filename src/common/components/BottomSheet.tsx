import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { createThemedStyles } from "../theme/createThemedStyles";
import { radii, spacing } from "../theme/tokens";
import { IconButton } from "./IconButton";
import { Overlay } from "./Overlay";
import { Text } from "./Text";

const MAX_WIDTH = 560;

export interface BottomSheetProps {
  isVisible: boolean;
  title: string;
  onDismiss: () => void;
}

/** Its children are inset to line up with ListRow. */
export function BottomSheet({
  isVisible,
  title,
  onDismiss,
  children,
}: BottomSheetProps & { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const paddingBottom = useSafeAreaInsets().bottom + spacing.md;
  return (
    <Overlay
      isVisible={isVisible}
      accessibilityLabel={title}
      onDismiss={onDismiss}
      containerStyle={styles.container}
      surfaceStyle={styles.surface}
      maxWidth={MAX_WIDTH}
    >
      <View style={styles.header}>
        <Text
          role="heading"
          variant="appBar"
          maxFontSizeMultiplier={2}
          style={styles.title}
        >
          {title}
        </Text>
        <IconButton
          icon="close"
          color="secondary"
          accessibilityLabel={t("common.close")}
          onPress={onDismiss}
        />
      </View>
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom }]}>
        {children}
      </ScrollView>
    </Overlay>
  );
}

const useStyles = createThemedStyles((palette) => ({
  container: {
    alignItems: "center",
    justifyContent: "flex-end",
    marginBottom: 0,
    paddingTop: spacing.xl,
  },
  surface: {
    flexShrink: 1,
    maxHeight: "100%",
    borderTopLeftRadius: radii.dialog,
    borderTopRightRadius: radii.dialog,
    backgroundColor: palette.surface,
  },
  header: {
    flexDirection: "row",
    alignItems: "center",
    paddingTop: spacing.md,
    paddingLeft: 20,
    paddingRight: spacing.sm,
  },
  title: { flex: 1 },
  content: { paddingHorizontal: 6 },
}));
