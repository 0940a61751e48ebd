import fc from "fast-check";
import sumBy from "lodash/sumBy";
import { suggestFamily } from "../../../src/domain/retention/suggestFamily";
import { PARAMETERS, versionedListings } from "../ruleArbitraries";
import { getOutcomes, mapAssessments, parseSpec } from "../ruleFixtures";

const WEIGHTS = new Map([
  ["final", 6],
  ["signed", -20],
  ["copy", 20],
]);

test("listing order changes nothing", () => {
  const orderPairs = versionedListings.chain((specs) =>
    fc.tuple(
      fc.constant(specs),
      fc.shuffledSubarray(specs, { minLength: specs.length }),
    ),
  );
  fc.assert(
    fc.property(orderPairs, (orders) => {
      const [first, second] = orders.map((specs) =>
        mapAssessments(specs.map(parseSpec), (assessment) => assessment),
      );

      expect(second).toEqual(first);
    }),
    PARAMETERS,
  );
});

test("reasons add up to the score", () => {
  fc.assert(
    fc.property(versionedListings, (specs) => {
      for (const { assessment } of suggestFamily(specs.map(parseSpec), WEIGHTS)
        .members) {
        expect(sumBy(assessment.reasons, "points")).toBe(assessment.score);
      }
    }),
    PARAMETERS,
  );
});

test("the first member is the only keep, and every other kept file has a reason", () => {
  fc.assert(
    fc.property(versionedListings, (specs) => {
      const { members } = suggestFamily(specs.map(parseSpec), WEIGHTS);

      members.forEach(({ assessment }, index) => {
        expect(assessment.role === "keep").toBe(index === 0);
        expect(assessment.role === "also-keep").toBe(
          assessment.retentionReason !== null,
        );
      });
    }),
    PARAMETERS,
  );
});

test("every staged file has a kept file that supersedes it", () => {
  fc.assert(
    fc.property(versionedListings, (specs) => {
      const { members } = suggestFamily(specs.map(parseSpec), WEIGHTS);

      for (const staged of members.filter(
        ({ assessment }) => assessment.role === "staged",
      )) {
        const successor = members.find(
          ({ file }) => file.id === staged.assessment.supersededByFileId,
        );
        const documentHashes = members
          .filter(({ documentKey }) => documentKey === staged.documentKey)
          .map(({ file }) => file.sha256);
        expect(successor?.assessment.role).toMatch(/keep/);
        expect(documentHashes).toContain(successor?.file.sha256);
      }
    }),
    PARAMETERS,
  );
});

test("the content of a signed file is always kept", () => {
  fc.assert(
    fc.property(versionedListings, (specs) => {
      const { members } = suggestFamily(specs.map(parseSpec), WEIGHTS);
      const keptHashes = members
        .filter(({ assessment }) => assessment.role !== "staged")
        .map(({ file }) => file.sha256);

      for (const { file, assessment } of members) {
        if (assessment.markers.includes("signed"))
          expect(keptHashes).toContain(file.sha256);
      }
    }),
    PARAMETERS,
  );
});

const SPELLINGS: ((name: string) => string)[] = [
  (name) => name.toUpperCase(),
  (name) => name.toLowerCase(),
  (name) => name.normalize("NFD"),
  (name) => name.replaceAll("è", "e"),
  (name) => name.replaceAll(" ", "\u00a0"),
  (name) => name.replaceAll(" ", "  "),
  (name) => name.replace(/\.\w+$/, "$&$&"),
  (name) =>
    name.replace(/[!-~]/g, (character) =>
      String.fromCharCode(character.charCodeAt(0) + 0xfee0),
    ),
];

test("spelling variants give the same result", () => {
  const spellings = fc.array(fc.constantFrom(...SPELLINGS), {
    minLength: 25,
    maxLength: 25,
  });
  fc.assert(
    fc.property(versionedListings, spellings, (specs, respellers) => {
      // Distinct dates leave no tie for the path to break.
      const datedSpecs = specs.map(({ path, content }) => ({
        path,
        content: content ?? path,
      }));
      const respelledSpecs = datedSpecs.map((spec, index) => ({
        ...spec,
        path: spec.path.replace(
          /[^/]+$/,
          (name) => respellers[index]?.(name) ?? name,
        ),
      }));
      fc.pre(
        new Set(respelledSpecs.map(({ path }) => path)).size === specs.length,
      );

      expect(getOutcomes(respelledSpecs)).toEqual(getOutcomes(datedSpecs));
    }),
    PARAMETERS,
  );
});

test("any name can be parsed and labelled", () => {
  fc.assert(
    fc.property(fc.string({ unit: "grapheme", minLength: 1 }), (title) => {
      const { label } = suggestFamily(
        [parseSpec(`${title.replaceAll("/", "-")}.pdf`)],
        WEIGHTS,
      );

      expect(label).not.toBe("");
    }),
    PARAMETERS,
  );
});
