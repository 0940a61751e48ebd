import fc from "fast-check";
import type { Audit } from "../../../src/domain/audit/audit";
import { generateCsv } from "../../../src/domain/audit/generateCsv";
import { createAuditText } from "../../../src/features/Export/createAuditText";
import { createProjectAudit } from "../../support/createProjectAudit";
import { parseCsv } from "../../support/parseExports";

const text = createAuditText("en");

function formatCsv(audit: Audit): string {
  return Array.from(generateCsv(audit, text)).join("");
}

test("starts with a byte order mark and the twelve columns", async () => {
  const csv = formatCsv(await createProjectAudit(["a.txt"]));

  expect(csv.split("\r\n")[0]).toBe(
    "\uFEFFproject,family,file,relativePath,sizeBytes,modifiedAt,sha256,role,score,reasons,moveState,movedAt",
  );
});

test("doubles the quotes inside a quoted field", async () => {
  const csv = formatCsv(await createProjectAudit(['say "hi", then go.txt']));

  expect(csv).toContain(',"say ""hi"", then go.txt",');
});

test.each(["=1+1.txt", "+49 calls.txt", "-x.txt", "@sum.txt", " =1.txt"])(
  "keeps %p from running as a formula",
  async (name) => {
    const csv = formatCsv(await createProjectAudit([name]));

    expect(csv).toContain(`,'${name},'${name},`);
  },
);

test("writes a negative score as a number", async () => {
  const audit = await createProjectAudit(["plan draft.txt", "plan final.txt"]);

  expect(formatCsv(audit)).toContain(",staged,-15,");
});

test("writes dates in ISO 8601", async () => {
  const modifiedAt = Date.UTC(2026, 11, 24, 18, 30);
  const audit = await createProjectAudit([{ path: "a.txt", modifiedAt }]);

  expect(parseCsv(formatCsv(audit))[0]?.modifiedAt).toBe(
    "2026-12-24T18:30:00.000Z",
  );
});

test("gives each reason with its points", async () => {
  const audit = await createProjectAudit(["plan.txt", "plan final.txt"]);

  expect(parseCsv(formatCsv(audit))[0]?.reasons).toBe(
    "contains ‘final’ (+25); newest (+10)",
  );
});

test("any text survives a round trip through a CSV parser", async () => {
  const audit = await createProjectAudit(["a.txt"]);
  const unit = fc.oneof(
    fc.constantFrom(..."\"',;=+-@ \t\r\n"),
    fc.string({ unit: "grapheme", maxLength: 1 }),
  );

  fc.assert(
    fc.property(fc.string({ unit }), (name) => {
      const csv = formatCsv({ ...audit, project: { ...audit.project, name } });

      expect(parseCsv(csv)).toMatchObject([{ project: name, file: "a.txt" }]);
    }),
    { seed: 5, numRuns: 500 },
  );
});
