import type { ReactElement } from "react";
import type { Tone } from "../theme/palettes";
import { BottomSheet, type BottomSheetProps } from "./BottomSheet";
import type { IconName } from "./Icon";
import { IconTile } from "./IconTile";
import { ListRow } from "./ListRow";

export interface SheetAction {
  label: string;
  description?: string;
  icon?: IconName;
  tone?: Tone;
  /** Set on every action to make the sheet a single choice. */
  isSelected?: boolean;
  onPress: () => void;
}

/** A menu. It closes itself before it runs the pressed action. */
export function ActionSheet({
  actions,
  ...sheetProps
}: BottomSheetProps & { actions: SheetAction[] }): ReactElement {
  return (
    <BottomSheet {...sheetProps}>
      {actions.map(
        ({ label, description, icon, tone, isSelected, onPress }, index) => (
          <ListRow
            key={index}
            title={label}
            subtitle={description}
            leading={icon && <IconTile icon={icon} tone={tone} />}
            selection={
              isSelected === undefined
                ? undefined
                : { role: "radio", isChecked: isSelected }
            }
            onPress={() => {
              sheetProps.onDismiss();
              onPress();
            }}
          />
        ),
      )}
    </BottomSheet>
  );
}
