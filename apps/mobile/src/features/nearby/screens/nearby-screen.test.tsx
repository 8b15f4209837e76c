import { screen } from "@testing-library/react-native";

import { GRAND_MARCHE } from "@test/device";
import { renderApp } from "@test/render-app";
import { standInServer } from "@test/stand-in-server";

test("lists ATMs by distance when the position is known", async () => {
  standInServer.addAtm({ name: "GAB Ouaga 2000", lat: 12.31, lon: -1.5 });
  standInServer.addAtm({ name: "GAB Zangouettin", lat: 12.362, lon: -1.52 });

  await renderApp("/nearby", { position: GRAND_MARCHE });

  const names = await screen.findAllByText(/^GAB /);
  expect(names.map((name) => name.props.children)).toEqual(["GAB Zangouettin", "GAB Ouaga 2000"]);
});
