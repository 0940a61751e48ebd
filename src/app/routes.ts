import { useNavigation } from "@react-navigation/native";
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from "@react-navigation/native-stack";
import type { CleanupPlan } from "../domain/model/plan";

export type UpgradeReason =
  "projectLimit" | "memory" | "batchExport" | "browse";

export type RouteParams = {
  Projects: undefined;
  Scan: { projectId: string };
  Families: { projectId: string };
  /** `familyIds` is the list's order, for previous and next. */
  FamilyDetail: { projectId: string; familyId: string; familyIds?: string[] };
  MoveToFamily: { projectId: string; familyId: string; fileId: string };
  SkippedFiles: { projectId: string };
  Plan: { projectId: string };
  /** Runs `plan`, which is the one that the user saw and confirmed. */
  MoveResult: { projectId: string; plan: CleanupPlan };
  History: { projectId: string };
  Export: { projectId: string };
  BatchExport: undefined;
  PdfPreview:
    { kind: "project"; projectId: string } | { kind: "saved"; uri: string };
  Upgrade: { reason: UpgradeReason };
  Settings: undefined;
};

export type ScreenProps<Name extends keyof RouteParams> =
  NativeStackScreenProps<RouteParams, Name>;

export function useAppNavigation(): NativeStackNavigationProp<RouteParams> {
  return useNavigation();
}
