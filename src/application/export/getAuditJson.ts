import type { AuditText } from "../../domain/audit/auditText";
import { generateJson } from "../../domain/audit/generateJson";
import type { Ports } from "../ports";
import { loadAudit } from "./loadAudit";

/** Returns the JSON that an export would write, and records nothing. */
export async function getAuditJson(
  ports: Ports,
  projectId: string,
  text: AuditText,
): Promise<string> {
  const audit = await loadAudit(ports, projectId);
  return Array.from(generateJson(audit, text)).join("");
}
