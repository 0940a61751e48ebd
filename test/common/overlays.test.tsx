import { screen } from "@testing-library/react-native";
import { pressButton, renderScannedApp } from "../support/renderApp";

// Jest renders the iOS variants of components, in a window 750 points wide.
async function openSheet() {
  await renderScannedApp(["a_v1.txt", "a_v2.txt"]);
  await pressButton("More actions");
}

test("limits the width of a sheet's outer surface in a wide window", async () => {
  await openSheet();

  expect(await screen.findByTestId("modal-surface-outer-layer")).toHaveStyle({
    width: 560,
  });
});

test("hides the screen behind a sheet from VoiceOver", async () => {
  await openSheet();

  const hiddenViews = screen.container.queryAll(
    ({ props }) => props.accessibilityElementsHidden === true,
  );

  expect(
    hiddenViews.flatMap((view) =>
      view.queryAll(({ props }) => props.accessibilityLabel === "Build plan"),
    ),
  ).toHaveLength(1);
});
