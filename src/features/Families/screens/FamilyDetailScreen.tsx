import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { ScreenProps } from "../../../app/routes";
import { AppBar } from "../../../common/components/AppBar";
import { Button } from "../../../common/components/Button";
import { IconButton } from "../../../common/components/IconButton";
import { IconTile } from "../../../common/components/IconTile";
import { Screen } from "../../../common/components/Screen";
import { ScrollContent } from "../../../common/components/ScrollContent";
import { StateMessage } from "../../../common/components/StateMessage";
import { QueryContent } from "../../Projects/components/QueryContent";
import { MemberList } from "../components/MemberList";
import { useFamily } from "../hooks/familyQueries";
import { useFamilyPosition } from "../hooks/useFamilyPosition";

function RemovedFamilyMessage(): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollContent isCentered>
      <StateMessage
        artwork={<IconTile isHero icon="call-merge" />}
        title={t("families.detail.goneTitle")}
        message={t("families.detail.goneMessage")}
      />
    </ScrollContent>
  );
}

export function FamilyDetailScreen({
  navigation,
  route,
}: ScreenProps<"FamilyDetail">): ReactElement {
  const { projectId, familyId, familyIds } = route.params;
  const { t } = useTranslation();
  const familyQuery = useFamily(projectId, familyId);
  const position = useFamilyPosition(projectId, familyId, familyIds);

  function showFamily(id: string | undefined): void {
    if (id) navigation.setParams({ familyId: id });
  }

  const header =
    position && position.total > 1 ? (
      <AppBar
        title={t("families.detail.position", {
          position: position.index + 1,
          total: position.total,
        })}
      >
        <IconButton
          icon="chevron-up"
          accessibilityLabel={t("families.detail.previous")}
          isDisabled={!position.previousId}
          onPress={() => showFamily(position.previousId)}
        />
        <IconButton
          icon="chevron-down"
          accessibilityLabel={t("families.detail.next")}
          isDisabled={!position.nextId}
          onPress={() => showFamily(position.nextId)}
        />
      </AppBar>
    ) : (
      <AppBar title={t("families.detail.title")} />
    );
  const footer = position?.nextId ? (
    <Button
      label={t("families.detail.next")}
      onPress={() => showFamily(position.nextId)}
    />
  ) : (
    <Button label={t("common.done")} onPress={() => navigation.goBack()} />
  );
  return (
    <Screen header={header} footer={footer}>
      <QueryContent query={familyQuery}>
        {(data) =>
          data ? (
            <MemberList key={data.family.id} {...data} />
          ) : (
            <RemovedFamilyMessage />
          )
        }
      </QueryContent>
    </Screen>
  );
}
