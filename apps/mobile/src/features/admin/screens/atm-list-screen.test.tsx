import { screen, userEvent } from "@testing-library/react-native";

import { fillFields, renderAsAdmin } from "@test/admin-console";
import { pressButton } from "@test/press-button";
import { standInServer } from "@test/stand-in-server";

test("shows the empty message without ATMs", async () => {
  await renderAsAdmin("/admin/atms");

  expect(await screen.findByText("No cash machines registered yet.")).toBeOnTheScreen();
});

test.each(["patte d'oie", "societe", "sgbf echangeur"])("finds an ATM by %j", async (query) => {
  standInServer.addAtm({ name: "Pissy" });
  const bank = standInServer.addBank({ name: "Société Générale", short_name: "SGBF" });
  standInServer.addAtm({ name: "Patte d’Oie", bank_id: bank.id, note: "Sous l’échangeur" });
  await renderAsAdmin("/admin/atms");

  await fillFields({ Search: query });

  await screen.findByRole("tab", { name: "Active (1)" });
  expect(screen.getByText("Patte d’Oie")).toBeOnTheScreen();
});

test("lists retired ATMs separately", async () => {
  standInServer.addAtm({ name: "Pissy" });
  standInServer.addAtm({ name: "Cissin", active: false });
  await renderAsAdmin("/admin/atms");

  await userEvent.press(await screen.findByRole("tab", { name: "Retired (1)" }));

  expect(screen.getByText("Cissin")).toBeOnTheScreen();
  expect(screen.queryByText("Pissy")).toBeNull();
});

test("mounts only the first rows of 5,000 ATMs", async () => {
  Array.from({ length: 5000 }, () => standInServer.addAtm());

  await renderAsAdmin("/admin/atms");

  await screen.findByRole("tab", { name: "Active (5,000)" });
  expect(screen.getAllByText(/^ATM \d+$/).length).toBeLessThan(100);
});

test("loads the list on Retry after a server error", async () => {
  standInServer.addAtm({ name: "Pissy" });
  const restoreRoute = standInServer.forceRefusal("GET /admin/atms", "server_error");
  await renderAsAdmin("/admin/atms");
  await screen.findByText(/The server has a problem/);
  restoreRoute();

  await pressButton("Retry");

  expect(await screen.findByText("Pissy")).toBeOnTheScreen();
});
