import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useRef } from "react";
import { type UpgradeReason, useAppNavigation } from "../../../app/routes";
import { useEntitlement } from "./useEntitlement";

/**
 * Returns a function that runs `action` at once for a Pro owner. For anyone
 * else it opens Upgrade, and runs `action` if they come back with Pro.
 */
export function useProGate(): (
  reason: UpgradeReason,
  action: () => void,
) => void {
  const navigation = useAppNavigation();
  const { isPro } = useEntitlement();
  const deferredActionRef = useRef<(() => void) | null>(null);

  useFocusEffect(
    useCallback(() => {
      const action = deferredActionRef.current;
      deferredActionRef.current = null;
      if (isPro) action?.();
    }, [isPro]),
  );

  return (reason, action) => {
    if (isPro) {
      action();
      return;
    }
    deferredActionRef.current = action;
    navigation.navigate("Upgrade", { reason });
  };
}
