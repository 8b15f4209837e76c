import { screen } from "@testing-library/react-native";

import { MINUTE_MS } from "@/shared/lib/time";
import { advanceTime, GRAND_MARCHE, setPosition } from "@test/device";
import { moveMap } from "@test/map";
import { onMarkerRender } from "@test/mocks/react-native-maps";
import { renderApp, waitForLiveConnection } from "@test/render-app";
import { standInServer } from "@test/stand-in-server";

const ATM_COUNT = 500;

async function renderCity() {
  while (standInServer.atms.length < ATM_COUNT) standInServer.addAtm();
  await renderApp("/", { position: GRAND_MARCHE });
  await waitForLiveConnection();
  await screen.findByLabelText(`ATM ${ATM_COUNT}, Working`);
  onMarkerRender.mockClear();
}

test("one atm:status event with 500 ATMs renders one pin", async () => {
  const atm = standInServer.addAtm({ name: "Koulouba" });
  await renderCity();

  standInServer.addReport({ atm_id: atm.id });
  standInServer.emitStatus(atm);

  await screen.findByLabelText("Koulouba, Warning");
  expect(onMarkerRender).toHaveBeenCalledTimes(1);
});

test.each([
  ["a location update", () => setPosition({ lat: 12.35, lon: -1.5 })],
  ["a pan", () => moveMap({ center: GRAND_MARCHE, zoom: 12 })],
  ["a clock tick", () => advanceTime(MINUTE_MS)],
])("%s renders no pin", async (_name, triggerChange) => {
  await renderCity();

  await triggerChange();

  expect(onMarkerRender).not.toHaveBeenCalled();
});
