import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";
import { Chip, ChipRow } from "../../../common/components/Chip";
import { ScrollContent } from "../../../common/components/ScrollContent";
import { SheafArtwork } from "../../../common/components/SheafArtwork";
import { StateMessage } from "../../../common/components/StateMessage";

const MAX_ARTWORK_SIZE = 200;

export function Welcome({ notice }: { notice: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  return (
    <ScrollContent isCentered>
      {notice}
      <StateMessage
        isLarge
        artwork={<SheafArtwork size={Math.min(MAX_ARTWORK_SIZE, height / 4)} />}
        title={t("projects.empty.title")}
        message={t("projects.empty.message")}
      >
        <ChipRow isCentered>
          <Chip
            tone="success"
            icon="shield-check-outline"
            label={t("projects.empty.neverDeletes")}
          />
          <Chip
            tone="accent"
            icon="cellphone-lock"
            label={t("projects.empty.staysOnPhone")}
          />
        </ChipRow>
      </StateMessage>
    </ScrollContent>
  );
}
