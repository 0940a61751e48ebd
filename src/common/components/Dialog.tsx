import type { ReactElement, ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { useIsCompactLandscape } from "../hooks/useIsCompactLandscape";
import { createThemedStyles } from "../theme/createThemedStyles";
import type { Tone } from "../theme/palettes";
import { radii, spacing } from "../theme/tokens";
import { Button, type ButtonProps } from "./Button";
import type { IconName } from "./Icon";
import { IconTile } from "./IconTile";
import { Overlay } from "./Overlay";
import { Text } from "./Text";

const MAX_WIDTH = 420;
const MAX_LANDSCAPE_WIDTH = 560;
const MARGIN = 20;

interface Props {
  isVisible: boolean;
  icon?: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  /** The main action comes last. Those that do not fit in a row stack, the last on top. */
  actions: ButtonProps[];
  /** Without it, only an action closes the dialog. */
  onDismiss?: () => void;
  children?: ReactNode;
}

export function Dialog({
  isVisible,
  icon,
  tone,
  title,
  message,
  actions,
  onDismiss,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  const isCompactLandscape = useIsCompactLandscape();
  return (
    <Overlay
      isVisible={isVisible}
      accessibilityLabel={title}
      onDismiss={onDismiss}
      containerStyle={styles.container}
      surfaceStyle={styles.surface}
      maxWidth={isCompactLandscape ? MAX_LANDSCAPE_WIDTH : MAX_WIDTH}
      margin={MARGIN}
    >
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {icon && !isCompactLandscape && <IconTile icon={icon} tone={tone} />}
        <Text role="heading" variant="figure">
          {title}
        </Text>
        {message !== undefined && <Text color="secondary">{message}</Text>}
        {children}
        <View style={styles.actions}>
          {actions.map((action) => (
            <Button key={action.label} {...action} style={styles.action} />
          ))}
        </View>
      </ScrollView>
    </Overlay>
  );
}

const useStyles = createThemedStyles((palette) => ({
  container: { alignItems: "center", paddingVertical: MARGIN },
  surface: {
    flexShrink: 1,
    maxHeight: "100%",
    borderRadius: radii.dialog,
    backgroundColor: palette.surface,
  },
  content: { gap: spacing.md, padding: spacing.xl },
  actions: {
    flexDirection: "row",
    flexWrap: "wrap-reverse",
    gap: spacing.sm,
    marginTop: spacing.sm,
  },
  action: { flexGrow: 1 },
}));
