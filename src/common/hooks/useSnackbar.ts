import { createContext, use } from "react";
import { createStore, type StoreApi, useStore } from "zustand";

export interface SnackbarMessage {
  text: string;
  action?: { label: string; onPress: () => void };
  /** For a message whose screen closes as it appears. */
  survivesNavigation?: boolean;
}

interface SnackbarState {
  message: SnackbarMessage | null;
  /** Counts messages, so that a new one restarts the dismiss timeout. */
  messageCount: number;
  showSnackbar(message: SnackbarMessage): void;
  hideSnackbar(): void;
  hideSnackbarOnNavigation(): void;
}

export function createSnackbarStore(): StoreApi<SnackbarState> {
  return createStore((set) => ({
    message: null,
    messageCount: 0,
    showSnackbar: (message) =>
      set((state) => ({ message, messageCount: state.messageCount + 1 })),
    hideSnackbar: () => set({ message: null }),
    hideSnackbarOnNavigation: () =>
      set(({ message }) => ({
        message: message?.survivesNavigation ? message : null,
      })),
  }));
}

export const SnackbarContext = createContext(createSnackbarStore());

export function useSnackbarState(): SnackbarState {
  return useStore(use(SnackbarContext));
}

/** Does not re-render the caller when the message changes. */
export function useSnackbar(): Pick<
  SnackbarState,
  "showSnackbar" | "hideSnackbar" | "hideSnackbarOnNavigation"
> {
  return use(SnackbarContext).getInitialState();
}
