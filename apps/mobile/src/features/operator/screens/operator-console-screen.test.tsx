import { screen, userEvent, waitFor } from "@testing-library/react-native";

import { renderAsAdmin } from "@test/admin-console";
import { pressButton } from "@test/press-button";
import { renderApp, waitForLiveConnection } from "@test/render-app";
import { standInServer } from "@test/stand-in-server";

async function openConsole() {
  await renderApp("/operator", { signedInAs: standInServer.addOperator() });
  await waitForLiveConnection();
}

function getListedNames() {
  return screen.queryAllByText(/^GAB /).map((name) => name.props.children);
}

test("lists ATMs worst first, and the longest outage first", async () => {
  standInServer.addAtm({ name: "GAB Zogona" });
  standInServer.addAtm({ name: "GAB École" });
  standInServer.addAtm({ name: "GAB Tampouy", faultCount: 1 });
  standInServer.addAtm({ name: "GAB Pissy", faultCount: 2 });
  const longest = standInServer.addAtm({ name: "GAB Wemtenga" });
  standInServer.addReport({ atm_id: longest.id, minutesAgo: 60 });
  standInServer.addReport({ atm_id: longest.id, minutesAgo: 50 });

  await openConsole();

  expect(getListedNames()).toEqual([
    "GAB Wemtenga",
    "GAB Pissy",
    "GAB Tampouy",
    "GAB École",
    "GAB Zogona",
  ]);
});

test("a row gives the time in the current state, the count and the main reason", async () => {
  const atm = standInServer.addAtm({ name: "GAB Pissy" });
  standInServer.addReport({ atm_id: atm.id, minutesAgo: 160.1, fault_reason: "screen_off" });

  await openConsole();

  expect(screen.getByRole("button", { name: /^GAB Pissy/ })).toHaveTextContent(
    /Warning for 2 h 40 min.*1 report · Screen off/,
  );
});

test("search ignores accents and covers the note", async () => {
  standInServer.addAtm({ name: "GAB Pissy" });
  standInServer.addAtm({ name: "GAB Centre", note: "Face au Marché" });
  await openConsole();

  await userEvent.paste(screen.getByLabelText("Search"), "marche");

  await waitFor(() => expect(getListedNames()).toEqual(["GAB Centre"]));
});

test("a search without a match says so", async () => {
  standInServer.addAtm();
  await openConsole();

  await userEvent.paste(screen.getByLabelText("Search"), "xyz");

  expect(await screen.findByText("No ATM matches your search.")).toBeVisible();
});

test("a bank without ATMs shows the empty state", async () => {
  await openConsole();

  expect(screen.getByText("No cash machines registered yet.")).toBeVisible();
});

test("an admin can create the first ATM from the empty state", async () => {
  await renderAsAdmin("/operator");

  await pressButton("New ATM");

  expect(await screen.findByLabelText("Name")).toBeVisible();
});

test("Retry loads the list after a server error", async () => {
  standInServer.addAtm({ name: "GAB Pissy" });
  const restoreRoute = standInServer.forceRefusal("GET /operator/atms", "server_error");
  await openConsole();
  restoreRoute();

  await pressButton("Retry");

  expect(await screen.findByText("GAB Pissy")).toBeVisible();
});

describe("live updates", () => {
  test("an event changes the row without waiting for a request", async () => {
    const atm = standInServer.addAtm({ name: "GAB Pissy", faultCount: 1 });
    await openConsole();
    standInServer.holdRequests("GET /operator/atms");

    standInServer.addReport({ atm_id: atm.id });
    standInServer.emitStatus(atm);

    expect(await screen.findByRole("button", { name: /Out of order/ })).toBeVisible();
  });

  test("an event fetches the new report's reason", async () => {
    const atm = standInServer.addAtm();
    await openConsole();

    standInServer.addReport({ atm_id: atm.id, fault_reason: "no_cash" });
    standInServer.emitStatus(atm);

    expect(await screen.findByText("1 report · No cash")).toBeVisible();
  });

  test("an ATM added to the registry appears", async () => {
    await openConsole();

    standInServer.addAtm({ name: "GAB Pissy" });
    standInServer.emitEvent("atms:changed");

    expect(await screen.findByText("GAB Pissy")).toBeVisible();
  });
});

describe("bank selection", () => {
  async function openEcobankAsAdmin() {
    const ecobank = standInServer.addBank({ name: "Ecobank" });
    standInServer.addAtm({ name: "GAB Pissy", bank_id: ecobank.id });
    standInServer.addAtm({
      name: "GAB Zogona",
      bank_id: standInServer.addBank({ name: "Coris" }).id,
    });
    await renderAsAdmin(`/operator?bankId=${ecobank.id}`);
    await screen.findByText("GAB Pissy");
  }

  test("an admin switches to another bank", async () => {
    await openEcobankAsAdmin();

    await pressButton("Ecobank");
    await userEvent.press(await screen.findByText("Coris"));

    await waitFor(() => expect(getListedNames()).toEqual(["GAB Zogona"]));
  });

  test("an admin switches to the whole city", async () => {
    await openEcobankAsAdmin();

    await userEvent.press(screen.getByRole("radio", { name: "Whole city" }));

    await waitFor(() => expect(getListedNames()).toEqual(["GAB Pissy", "GAB Zogona"]));
  });

  test("the switcher offers no new bank", async () => {
    await openEcobankAsAdmin();

    await pressButton("Ecobank");

    await screen.findByText("Coris");
    expect(screen.queryByText("New bank")).toBeNull();
  });

  test("an operator has no bank switcher", async () => {
    await openConsole();

    expect(screen.queryByText("Whole city")).toBeNull();
  });
});
