import { screen, userEvent } from "@testing-library/react-native";

import { LocationPrompt } from "@/features/nearby/components/location-prompt";
import { renderApp } from "@test/render-app";
import { standInServer } from "@test/stand-in-server";

jest.mock("@/features/nearby/components/location-prompt", () => ({
  LocationPrompt: jest.fn(() => null),
}));

test.each([
  ["en", "Nearby"],
  ["fr", "À proximité"],
  ["de", "À proximité"],
])("a phone in %s starts with the title %s", async (language, expectedTitle) => {
  await renderApp("/nearby", { language });

  expect(await screen.findByRole("heading", { name: expectedTitle })).toBeVisible();
});

test("an unknown route leads back to the map", async () => {
  await renderApp("/unknown");

  await userEvent.press(await screen.findByRole("button", { name: "Back to the map" }));

  expect(await screen.findByRole("tab", { name: "Map" })).toBeSelected();
});

test("Retry recovers from a crash", async () => {
  const errorLog = jest.spyOn(console, "error").mockImplementation();
  jest.mocked(LocationPrompt).mockImplementation(() => {
    throw new Error("Forced render failure");
  });
  standInServer.addAtm();
  await renderApp("/nearby");
  await screen.findByText("The app ran into a problem.");
  jest.mocked(LocationPrompt).mockReturnValue(null);
  errorLog.mockRestore();

  await userEvent.press(screen.getByRole("button", { name: "Retry" }));

  expect(await screen.findByRole("tab", { name: "Nearby" })).toBeVisible();
});
