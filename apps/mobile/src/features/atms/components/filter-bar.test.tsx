import { screen, userEvent } from "@testing-library/react-native";

import { pressButton } from "@test/press-button";
import { renderApp, restartApp } from "@test/render-app";
import { standInServer } from "@test/stand-in-server";

async function findAtmNames() {
  return (await screen.findAllByText(/^GAB /)).map((name) => name.props.children);
}

beforeEach(async () => {
  standInServer.addAtm({ name: "GAB Cissin", faultCount: 1 });
  standInServer.addAtm({ name: "GAB Larlé", bank_id: standInServer.addBank({ name: "Coris" }).id });
  standInServer.addAtm({ name: "GAB Pissy" });
  await renderApp("/nearby");
  await findAtmNames();
});

test("Working only hides an ATM in WARNING", async () => {
  await userEvent.press(screen.getByRole("checkbox", { name: "Working only" }));

  expect(await findAtmNames()).toEqual(["GAB Larlé", "GAB Pissy"]);
});

test("the bank filter keeps the chosen bank's ATMs", async () => {
  await pressButton("Banks");
  await userEvent.press(await screen.findByRole("checkbox", { name: "Coris" }));
  await pressButton("Show 1 ATM");

  expect(await findAtmNames()).toEqual(["GAB Larlé"]);
});

test("the favourites filter keeps starred ATMs", async () => {
  await userEvent.press(screen.getByText("GAB Pissy"));
  await pressButton("Add to favourites");
  await pressButton("Back");

  await userEvent.press(await screen.findByRole("checkbox", { name: "Favourites only" }));

  expect(await findAtmNames()).toEqual(["GAB Pissy"]);
});

test("the favourites filter explains itself when there is no favourite", async () => {
  await userEvent.press(screen.getByRole("checkbox", { name: "Favourites only" }));

  expect(await screen.findByText("Tap the star on an ATM to find it here.")).toBeVisible();
});

test("a filter set in Nearby applies to the Map after a restart", async () => {
  await userEvent.press(screen.getByRole("checkbox", { name: "Working only" }));

  await restartApp("/");

  expect(await screen.findByRole("checkbox", { name: "Working only" })).toBeChecked();
});
