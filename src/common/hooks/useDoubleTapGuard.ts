import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useRef } from "react";
import { DOUBLE_TAP_TIMEOUT_MS } from "../theme/tokens";

/**
 * Returns a screen's `onStartShouldSetResponderCapture`. It captures a touch
 * that starts just after the screen gains focus, which is the second half of a
 * double tap on the previous screen.
 */
export function useDoubleTapGuard(): () => boolean {
  const focusTimeRef = useRef(-Infinity);
  useFocusEffect(
    useCallback(() => {
      focusTimeRef.current = performance.now();
    }, []),
  );
  return () => performance.now() - focusTimeRef.current < DOUBLE_TAP_TIMEOUT_MS;
}
