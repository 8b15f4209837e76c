import { screen, waitFor } from "@testing-library/react-native";

import { advanceTime } from "@test/device";
import { pressButton } from "@test/press-button";
import { renderApp, waitForLiveConnection } from "@test/render-app";
import { standInServer } from "@test/stand-in-server";

async function openSheet() {
  const atm = standInServer.addAtm({ name: "Pissy", faultCount: 2 });
  const operator = standInServer.addOperator();
  await renderApp("/operator", { signedInAs: operator });
  await waitForLiveConnection();
  await pressButton("Mark serviced: Pissy");
  return { atm, operator };
}

test("confirming returns the ATM to Working", async () => {
  await openSheet();

  await pressButton("Confirm servicing");

  expect(await screen.findByText("“Pissy” is working.")).toBeOnTheScreen();
  expect(screen.getByText("Serviced by the bank just now")).toBeVisible();
});

test("cancelling sends nothing", async () => {
  await openSheet();

  await pressButton("Cancel");

  expect(standInServer.getRequests("POST /interventions")).toEqual([]);
});

test("a retry after a lost response keeps a fault reported in between", async () => {
  const { atm } = await openSheet();
  const restoreRoute = standInServer.forceLostResponse("POST /interventions");
  await pressButton("Confirm servicing");
  await screen.findByText("No connection, try again");
  restoreRoute();
  await advanceTime(1000);
  standInServer.addReport({ atm_id: atm.id });

  await pressButton("Confirm servicing");

  expect(await screen.findByText(/has been reported again since/)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: /Warning/ })).toBeVisible();
});

test("a second servicing of the same ATM is a new intervention", async () => {
  await openSheet();
  await pressButton("Confirm servicing");
  await screen.findByText("“Pissy” is working.");

  await pressButton("Mark serviced: Pissy");
  await pressButton("Confirm servicing");

  await waitFor(() => expect(standInServer.interventions).toHaveLength(2));
});

test("an ATM retired meanwhile gives its own message and leaves the list", async () => {
  const { atm } = await openSheet();
  atm.active = false;

  await pressButton("Confirm servicing");

  expect(await screen.findByRole("alert")).toHaveTextContent(/removed|retired/);
  expect(await screen.findByText("No cash machines registered yet.")).toBeOnTheScreen();
});

test("an operator reassigned meanwhile gets the console of the new bank", async () => {
  const { operator } = await openSheet();
  operator.bank_id = standInServer.addBank({ name: "Orabank" }).id;

  await pressButton("Confirm servicing");

  expect(await screen.findByRole("heading", { name: "Orabank" })).toBeOnTheScreen();
  expect(standInServer.interventions).toEqual([]);
});
