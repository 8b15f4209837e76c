import { screen } from "@testing-library/react-native";

import { fillFields, renderAsAdmin } from "@test/admin-console";
import { pressButton } from "@test/press-button";
import { standInServer } from "@test/stand-in-server";

test("shows the new name in the list after a save", async () => {
  standInServer.addAtm({ name: "Larle" });
  await renderAsAdmin("/admin/atms");
  await pressButton(/Larle/);
  await fillFields({ Name: "Coris Larlé" });

  await pressButton("Save");

  expect(await screen.findByText("Coris Larlé")).toBeOnTheScreen();
});

test("stays on the list when a save completes after the admin has gone back", async () => {
  standInServer.addAtm({ name: "Pissy" });
  const releaseRequests = standInServer.holdRequests("PATCH /admin/atms/{id}");
  await renderAsAdmin("/admin");
  await pressButton("ATMs");
  await pressButton(/Pissy/);
  await pressButton("Save");
  await pressButton("Back");

  releaseRequests();

  await screen.findByText("ATM saved: Pissy");
  expect(screen.getByRole("button", { name: "New ATM" })).toBeOnTheScreen();
});

test("does not warn again of a duplicate that was already accepted", async () => {
  standInServer.addAtm();

  await renderAsAdmin(`/admin/atms/${standInServer.addAtm().id}`);

  expect(await screen.findByRole("button", { name: "Save" })).toBeOnTheScreen();
});

test("warns when an ATM is moved next to another of its bank", async () => {
  standInServer.addAtm({ lat: 12.4 });
  await renderAsAdmin(`/admin/atms/${standInServer.addAtm().id}`);

  await fillFields({ Latitude: "12.4" });

  expect(await screen.findByText(/Probable duplicate/)).toBeOnTheScreen();
});

test.each([
  ["Retire", true, "ATM retired: Pissy"],
  ["Restore", false, "ATM restored: Pissy"],
])("%s inverts active=%s after a confirmation", async (action, active, expectedToast) => {
  const atm = standInServer.addAtm({ name: "Pissy", active });
  await renderAsAdmin(`/admin/atms/${atm.id}`);
  await pressButton(`${action} this ATM`);

  await pressButton(action);

  await screen.findByText(expectedToast);
  expect(atm.active).toBe(!active);
});

test("returns to the list after a retirement", async () => {
  await renderAsAdmin(`/admin/atms/${standInServer.addAtm().id}`);

  await pressButton("Retire this ATM");
  await pressButton("Retire");

  expect(await screen.findByRole("tab", { name: "Retired (1)" })).toBeOnTheScreen();
});

test("keeps unsaved edits after a retirement", async () => {
  await renderAsAdmin(`/admin/atms/${standInServer.addAtm().id}`);
  await fillFields({ Name: "Ancien Pissy" });

  await pressButton("Retire this ATM");
  await pressButton("Retire");

  await screen.findByRole("button", { name: "Restore this ATM" });
  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Ancien Pissy");
  expect(screen.queryByRole("button", { name: "Discard" })).toBeNull();
});

test("shows why an ATM outside the bounds cannot be restored", async () => {
  const atm = standInServer.addAtm({ lat: 11.1771, active: false });
  await renderAsAdmin(`/admin/atms/${atm.id}`);
  await pressButton("Restore this ATM");

  await pressButton("Restore");

  expect(await screen.findByText(/outside supported city/)).toBeOnTheScreen();
});

test("reports an unknown id", async () => {
  await renderAsAdmin("/admin/atms/unknown");

  expect(await screen.findByText("This item no longer exists.")).toBeOnTheScreen();
});

test("names the bank while the admin's bank list is unavailable", async () => {
  standInServer.addBank({ name: "Ecobank" });
  standInServer.forceRefusal("GET /admin/banks", "server_error");

  await renderAsAdmin(`/admin/atms/${standInServer.addAtm().id}`);

  expect(await screen.findByText("Ecobank")).toBeOnTheScreen();
});
