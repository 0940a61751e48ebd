import { getConfidence } from "../../../src/domain/scoring/getConfidence";

test.each([
  [20, "high"],
  [19, "medium"],
  [8, "medium"],
  [7, "low"],
  [0, "low"],
  [null, "high"],
])("gives a lead of %s the confidence %s", (scoreLead, confidence) => {
  expect(getConfidence(scoreLead)).toBe(confidence);
});
