import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ProgressRing } from "../../../common/components/ProgressRing";
import { ScrollContent } from "../../../common/components/ScrollContent";
import { StateMessage } from "../../../common/components/StateMessage";
import { Text } from "../../../common/components/Text";
import { useAnnouncement } from "../../../common/hooks/useAnnouncement";

interface Props {
  /** From 0 to 1. */
  fraction: number;
  title: string;
  message?: string;
}

export function ProgressMessage({
  fraction,
  title,
  message,
}: Props): ReactElement {
  const { t } = useTranslation();
  useAnnouncement(title);
  return (
    <ScrollContent isCentered>
      <StateMessage
        artwork={
          <ProgressRing fraction={fraction} accessibilityLabel={title}>
            <Text variant="display">
              {t("export.percentage", {
                percentage: Math.floor(fraction * 100),
              })}
            </Text>
          </ProgressRing>
        }
        title={title}
        message={message}
      />
    </ScrollContent>
  );
}
