import { screen, waitFor } from "@testing-library/react-native";

import { GRAND_MARCHE, setPosition } from "@test/device";
import { moveMap } from "@test/map";
import { onCameraMove } from "@test/mocks/react-native-maps";
import { pressButton } from "@test/press-button";
import { renderApp } from "@test/render-app";
import { standInServer } from "@test/stand-in-server";

const BOBO_DIOULASSO = { lat: 11.1771, lon: -4.2979 };
const OUAGADOUGOU = { latitude: 12.3682, longitude: -1.5271 };
const USER = { latitude: GRAND_MARCHE.lat, longitude: GRAND_MARCHE.lon };
const TAMPOUY_CAMERA = { center: { lat: 12.4, lon: -1.5709 }, zoom: 14 };

beforeEach(() => void standInServer.addAtm());

async function renderCenteredMap() {
  await renderApp("/", { position: GRAND_MARCHE });
  await waitFor(() => expect(onCameraMove).toHaveBeenCalled());
  onCameraMove.mockClear();
}

test("opens on Ouagadougou", async () => {
  await renderApp("/");

  const { initialCamera, initialRegion } = screen.getByTestId("map").props;
  expect(initialCamera?.center ?? initialRegion).toMatchObject(OUAGADOUGOU);
});

test("moves to a user inside the city", async () => {
  await renderApp("/", { position: GRAND_MARCHE });

  await waitFor(() => expect(onCameraMove.mock.calls).toEqual([[USER]]));
});

test("stays on the city for a user outside it", async () => {
  await renderApp("/", { position: BOBO_DIOULASSO });
  await screen.findByText(/from the centre of Ouagadougou/);

  expect(onCameraMove).not.toHaveBeenCalled();
});

test("stays when the location updates while the user pans", async () => {
  await renderCenteredMap();
  moveMap(TAMPOUY_CAMERA);

  setPosition({ lat: 12.35, lon: -1.5 });

  expect(onCameraMove).not.toHaveBeenCalled();
});

test("stays when the first position arrives after a pan", async () => {
  await renderApp("/", { position: BOBO_DIOULASSO });
  await screen.findByText(/from the centre of Ouagadougou/);
  moveMap(TAMPOUY_CAMERA);

  setPosition(GRAND_MARCHE);

  await screen.findByText("Recommended ATM near you");
  expect(onCameraMove).not.toHaveBeenCalled();
});

test("returns to the user on request", async () => {
  await renderCenteredMap();
  moveMap(TAMPOUY_CAMERA);

  await pressButton("Centre on my position");

  expect(onCameraMove.mock.calls).toEqual([[USER]]);
});

test.each(["Centre on my position", "Enable location"])(
  "asks for location and moves to the user on %j, also after a pan",
  async (name) => {
    await renderApp("/", { position: GRAND_MARCHE, locationAccess: "undetermined" });
    moveMap(TAMPOUY_CAMERA);

    await pressButton(name);

    await waitFor(() => expect(onCameraMove.mock.calls).toEqual([[USER]]));
  },
);

test("returns to the city on the request of a user outside it", async () => {
  await renderApp("/", { position: BOBO_DIOULASSO });
  moveMap(TAMPOUY_CAMERA);

  await pressButton("Centre on Ouagadougou");

  expect(onCameraMove.mock.calls).toEqual([[OUAGADOUGOU]]);
});
