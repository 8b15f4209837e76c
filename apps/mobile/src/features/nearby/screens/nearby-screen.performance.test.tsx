import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen } from "@testing-library/react-native";

import { BankAvatar } from "@/features/atms/components/bank-avatar";
import { SECOND_MS } from "@/shared/lib/time";
import { advanceTime, GRAND_MARCHE } from "@test/device";
import { renderApp, restartApp, waitForLiveConnection } from "@test/render-app";
import { standInServer } from "@test/stand-in-server";

// Each render of a row renders its avatar once.
jest.mock("@/features/atms/components/bank-avatar", () => ({ BankAvatar: jest.fn(() => null) }));

async function renderCity() {
  for (let index = 0; index < 500; index++) standInServer.addAtm();
  await renderApp("/nearby", { position: GRAND_MARCHE });
  await waitForLiveConnection();
  await flushCacheWrites();
  jest.clearAllMocks();
}

async function flushCacheWrites() {
  await advanceTime(SECOND_MS);
  await advanceTime(SECOND_MS);
}

async function emitFaults(atmCount: number) {
  const atms = standInServer.atms.slice(0, atmCount);
  atms.forEach((atm) => standInServer.addReport({ atm_id: atm.id }));
  atms.forEach((atm) => standInServer.emitStatus(atm));
  await screen.findAllByText("Warning");
}

test("one status event among 500 ATMs re-renders one row", async () => {
  await renderCity();

  await emitFaults(1);

  expect(BankAvatar).toHaveBeenCalledTimes(1);
});

test("a burst of 200 events causes one cache write", async () => {
  await renderCity();

  await emitFaults(200);
  await flushCacheWrites();

  expect(AsyncStorage.setItem).toHaveBeenCalledTimes(1);
});

test("the list of 500 ATMs is virtualised", async () => {
  await renderCity();

  expect(screen.getAllByText(/^ATM \d+$/).length).toBeLessThan(50);
});

test("a launch with a cache shows ATMs while every request hangs", async () => {
  await renderCity();
  standInServer.holdRequests("GET /atms");
  standInServer.holdRequests("GET /params");

  await restartApp("/nearby");

  expect(screen.getByText("ATM 1")).toBeVisible();
});
