import { screen, userEvent } from "@testing-library/react-native";
import { Linking, Platform, Share } from "react-native";

import { pressButton } from "@test/press-button";
import { renderApp, restartApp, waitForLiveConnection } from "@test/render-app";
import { standInServer } from "@test/stand-in-server";

async function renderDetail(atm: { id: string }) {
  await renderApp(`/atm/${atm.id}`);
  await waitForLiveConnection();
}

test("shows the bank and the address note", async () => {
  standInServer.addBank({ name: "Ecobank" });

  await renderDetail(standInServer.addAtm({ note: "Entrée nord" }));

  expect(await screen.findByText("Ecobank · Entrée nord")).toBeVisible();
});

test.each([
  [0, "No active fault reports"],
  [1, "1 active fault report"],
  [3, "3 active fault reports"],
])("shows the count of %i faults", async (faultCount, expectedText) => {
  await renderDetail(standInServer.addAtm({ faultCount }));

  expect(await screen.findByText(expectedText)).toBeVisible();
});

test("says when there is no comment", async () => {
  await renderDetail(standInServer.addAtm());

  expect(await screen.findByText("No recent comments.")).toBeVisible();
});

describe("after a servicing", () => {
  beforeEach(async () => {
    const atm = standInServer.addAtm({ last_reset_at: standInServer.getTimestamp(10) });
    standInServer.addReport({ atm_id: atm.id, comment: "Écran noir", minutesAgo: 130 });
    await renderDetail(atm);
  });

  test("labels an earlier comment", async () => {
    expect(await screen.findByText("Not working · 2 h ago · before servicing")).toBeVisible();
  });

  test("still gives the time of the last report", async () => {
    expect(await screen.findByText("Last report 2 h ago")).toBeVisible();
  });
});

test("shows a fault reason without a comment, in the reader's language", async () => {
  const atm = standInServer.addAtm();
  standInServer.addReport({ atm_id: atm.id, fault_reason: "card_retained" });

  await renderApp(`/atm/${atm.id}`, { language: "fr" });

  expect(await screen.findByText("Carte avalée")).toBeVisible();
});

test("gives the timeline a text alternative", async () => {
  await renderDetail(standInServer.addAtm());

  expect(await screen.findByRole("img", { name: /^Last 24 hours: working 2[34]/ })).toBeVisible();
});

test("offers a working ATM as the alternative to a broken one", async () => {
  const brokenAtm = standInServer.addAtm({ faultCount: 2, lat: 12.36 });
  standInServer.addAtm({ name: "Coris Koulouba", lat: 12.36216 });
  await renderDetail(brokenAtm);

  await userEvent.press(await screen.findByText("Try Coris Koulouba, 240 m from there"));

  expect(await screen.findByRole("heading", { name: "Coris Koulouba" })).toBeVisible();
});

test("shows another user's comment while it is open", async () => {
  const atm = standInServer.addAtm();
  await renderDetail(atm);

  standInServer.addReport({ atm_id: atm.id, comment: "Écran noir" });
  standInServer.emitStatus(atm);

  expect(await screen.findByText("Écran noir")).toBeVisible();
});

test("shows cached comments at an offline launch", async () => {
  const atm = standInServer.addAtm();
  standInServer.addReport({ atm_id: atm.id, comment: "Écran noir" });
  await renderDetail(atm);

  await restartApp(`/atm/${atm.id}`, { isOnline: false });

  expect(await screen.findByText("Écran noir")).toBeVisible();
});

test("shows the state offline for an ATM that was never opened", async () => {
  const brokenAtm = standInServer.addAtm({ faultCount: 2 });
  await renderDetail(standInServer.addAtm());

  await restartApp(`/atm/${brokenAtm.id}`, { isOnline: false });

  expect(await screen.findByText("Out of order")).toBeVisible();
});

test("says when the ATM is retired while it is open", async () => {
  const atm = standInServer.addAtm();
  await renderDetail(atm);

  atm.active = false;
  standInServer.emitEvent("atms:changed");

  expect(await screen.findByText("This ATM has been removed from the map.")).toBeVisible();
});

test("says when the id is unknown", async () => {
  await renderDetail({ id: crypto.randomUUID() });

  expect(await screen.findByText("This ATM could not be found.")).toBeVisible();
});

test("shares the name, state, time and position as text", async () => {
  jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });
  await renderDetail(standInServer.addAtm({ name: "UBA <Pissy>", faultCount: 2 }));

  await pressButton("Share");

  expect(Share.share).toHaveBeenCalledWith({
    message: expect.stringMatching(
      /^UBA <Pissy>: out of order on .+ at 12:0\d, .*\nPosition: 12\.36820, -1\.52710$/,
    ),
  });
});

test("hands the coordinates and an escaped name to the maps app", async () => {
  await renderDetail(standInServer.addAtm({ name: "A&B (nord)", lat: 12.36, lon: -1.52 }));

  await pressButton("Open in maps app");

  expect(Linking.openURL).toHaveBeenCalledWith(
    Platform.select({
      android: "geo:12.36,-1.52?q=12.36,-1.52(A%26B%20%28nord%29)",
      ios: "https://maps.apple.com/?ll=12.36,-1.52&q=A%26B%20%28nord%29",
    }),
  );
});

test("says when no maps app is installed", async () => {
  jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error("No activity found"));
  await renderDetail(standInServer.addAtm());

  await pressButton("Open in maps app");

  expect(await screen.findByText("No maps app is installed.")).toBeVisible();
});
