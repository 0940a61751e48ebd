import { type ReactElement, useState } from "react";
import { ActionSheet } from "../../../common/components/ActionSheet";
import type { IconName } from "../../../common/components/Icon";
import { IconTile } from "../../../common/components/IconTile";
import { ListRow } from "../../../common/components/ListRow";

interface Props<Value> {
  icon: IconName;
  title: string;
  values: readonly Value[];
  selectedValue: Value;
  getLabel: (value: Value) => string;
  onSelect: (value: Value) => void;
}

/** Shows a setting's value, and opens a sheet to choose another. */
export function ChoiceRow<Value>({
  icon,
  title,
  values,
  selectedValue,
  getLabel,
  onSelect,
}: Props<Value>): ReactElement {
  const [isChoosing, setIsChoosing] = useState(false);
  return (
    <>
      <ListRow
        hasChevron
        leading={<IconTile icon={icon} />}
        title={title}
        subtitle={getLabel(selectedValue)}
        onPress={() => setIsChoosing(true)}
      />
      <ActionSheet
        isVisible={isChoosing}
        title={title}
        onDismiss={() => setIsChoosing(false)}
        actions={values.map((value) => ({
          label: getLabel(value),
          isSelected: value === selectedValue,
          onPress: () => onSelect(value),
        }))}
      />
    </>
  );
}
