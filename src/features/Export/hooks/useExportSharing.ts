import { useMutation, useQueryClient } from "@tanstack/react-query";
import { useServices } from "../../../app/services";
import { shareExport } from "../../../application/export/shareExport";
import type { ExportRecord } from "../../../domain/model/exportRecord";

const mutationKey = ["shareExport"];

/** Returns a function that opens the share sheet, unless one is already open. */
export function useExportSharing(): (record: ExportRecord) => void {
  const services = useServices();
  const queryClient = useQueryClient();
  const { mutate } = useMutation({
    mutationKey,
    mutationFn: (record: ExportRecord) => shareExport(services, record),
  });
  return (record) => {
    if (queryClient.isMutating({ mutationKey }) === 0) mutate(record);
  };
}
