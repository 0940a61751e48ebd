import { useEffect } from "react";
import { create } from "zustand";

/** The number of open dialogs and sheets. */
export const useOverlayCount = create<number>(() => 0);

export function useOverlayRegistration(isVisible: boolean): void {
  useEffect(() => {
    if (!isVisible) return undefined;
    useOverlayCount.setState((count) => count + 1);
    return () => useOverlayCount.setState((count) => count - 1);
  }, [isVisible]);
}
