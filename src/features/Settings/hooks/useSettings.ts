import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { queryKeys } from "../../../app/queryKeys";
import { useServices } from "../../../app/services";
import {
  DEFAULT_SETTINGS,
  loadSettings,
  saveSettings,
} from "../../../application/settings/settings";
import type { Settings } from "../../../domain/model/settings";

/** The defaults until the stored settings are read. */
export function useSettings(): Settings {
  const services = useServices();
  const { data } = useQuery({
    queryKey: queryKeys.settings,
    queryFn: () => loadSettings(services),
  });
  return data ?? DEFAULT_SETTINGS;
}

/** Returns a function that saves `changes` and applies them to every screen. */
export function useSettingsUpdate(): (changes: Partial<Settings>) => void {
  const services = useServices();
  const queryClient = useQueryClient();
  const { mutate } = useMutation({
    // Mutations of one scope run in order, so no save overwrites another.
    scope: { id: "settings" },
    mutationFn: (changes: Partial<Settings>) => saveSettings(services, changes),
    onSuccess: (settings) =>
      queryClient.setQueryData(queryKeys.settings, settings),
  });
  return mutate;
}
