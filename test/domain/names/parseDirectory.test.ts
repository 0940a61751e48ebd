import { parseDirectory } from "../../../src/domain/names/parseDirectory";

test.each([
  ["_OLD", "old"],
  ["Archive", "old"],
  ["Previous versions", "old"],
  ["历史版本", "old"],
  ["Drafts", "draft"],
  ["Entwürfe", "draft"],
  ["Final", "final"],
  ["Signed copies", "signed"],
])("reads the directory %s as the marker %s", (name, marker) => {
  expect(parseDirectory(`Harbor/${name}`)).toMatchObject({
    key: "harbor",
    markers: [marker],
  });
});

test("reads the version of a version directory", () => {
  expect(parseDirectory("Version 2")).toMatchObject({
    key: "",
    version: { parts: [2] },
  });
});

test("passes a marker on to the directories below it", () => {
  expect(parseDirectory("Archive/Harbor")).toMatchObject({
    key: "harbor",
    markers: ["old"],
  });
});

test.each(["Old town", "Archive 2023", "Final project", "New", "Files", "2"])(
  "treats %s as an ordinary directory",
  (name) => {
    expect(parseDirectory(name)).toMatchObject({
      key: name.toLowerCase(),
      markers: [],
    });
  },
);
