import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { IconTile } from "../../../common/components/IconTile";
import { StateMessage } from "../../../common/components/StateMessage";
import { spacing } from "../../../common/theme/tokens";

interface Props {
  message: string;
  children?: ReactNode;
}

export function NoMatchMessage({ message, children }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.container}>
      <StateMessage
        artwork={<IconTile isHero icon="file-search-outline" tone="neutral" />}
        title={t("families.noMatch.title")}
        message={message}
      >
        {children}
      </StateMessage>
    </View>
  );
}

const styles = StyleSheet.create({ container: { marginTop: spacing.lg } });
