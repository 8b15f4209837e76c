import { fireEvent, screen, userEvent } from "@testing-library/react-native";

import { renderApp } from "@test/render-app";
import { standInServer } from "@test/stand-in-server";

const PHOTO_PATH = "/atms/1/photo?v=1";
const PHOTO_LABEL = "Photo of “Gounghin”";

async function renderDetailWithPhoto() {
  const atm = standInServer.addAtm({ name: "Gounghin", photo_url: PHOTO_PATH });
  await renderApp(`/atm/${atm.id}`);
  return screen.findByLabelText(PHOTO_LABEL);
}

test("loads the photo from the API's address", async () => {
  const photo = await renderDetailWithPhoto();

  expect(photo).toHaveProp("source", { uri: `${standInServer.url}${PHOTO_PATH}` });
});

test("shows the uncropped photo on a press", async () => {
  await renderDetailWithPhoto();

  await userEvent.press(screen.getByRole("button", { name: "Enlarge the photo" }));

  expect(screen.getAllByLabelText(PHOTO_LABEL).at(-1)).toHaveProp("resizeMode", "contain");
});

test("loads the photo again after a failure", async () => {
  fireEvent(await renderDetailWithPhoto(), "error");

  await userEvent.press(screen.getByRole("button", { name: "Photo not loaded. Try again" }));

  expect(screen.getByLabelText(PHOTO_LABEL)).toBeVisible();
});
