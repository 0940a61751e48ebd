import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { type ReactElement, useCallback, useEffect, useRef } from "react";
import type { Family } from "../../../domain/model/family";
import { FamilyRow } from "./FamilyRow";
import { LIST_PROPS } from "./listProps";

interface Props {
  families: readonly Family[];
  /** The list scrolls to the top when this changes. */
  scrollResetKey: unknown;
  hasChips: boolean;
  header: ReactElement;
  emptyState: ReactElement;
  onPress: (family: Family) => void;
}

export function FamilyList({
  families,
  scrollResetKey,
  hasChips,
  header,
  emptyState,
  onPress,
}: Props): ReactElement {
  const listRef = useRef<FlashListRef<Family>>(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  const lastIndex = families.length - 1;
  const renderFamily = useCallback(
    ({ item, index }: { item: Family; index: number }) => (
      <FamilyRow
        family={item}
        isFirst={index === 0}
        isLast={index === lastIndex}
        hasChips={hasChips}
        onPress={onPress}
      />
    ),
    [hasChips, lastIndex, onPress],
  );
  return (
    <FlashList
      {...LIST_PROPS}
      ref={listRef}
      data={families}
      keyExtractor={({ id }) => id}
      renderItem={renderFamily}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
    />
  );
}
