import { screen } from "@testing-library/react-native";
import * as ImagePicker from "expo-image-picker";

import { deviceState, setOnline } from "@test/device";
import { pressButton } from "@test/press-button";
import { renderApp } from "@test/render-app";
import { standInServer } from "@test/stand-in-server";

const UPLOAD_ROUTE = "PUT /atms/{id}/photo";
const PHOTO = { uri: "file:///photo.jpg", width: 80, height: 40 };

function setCameraPermission(granted: boolean) {
  const status = granted
    ? ImagePicker.PermissionStatus.GRANTED
    : ImagePicker.PermissionStatus.DENIED;
  jest
    .mocked(ImagePicker.requestCameraPermissionsAsync)
    .mockResolvedValue({ granted, status, canAskAgain: false, expires: "never" });
}

async function openPhotoSheet(photoUrl: string | null = null) {
  const atm = standInServer.addAtm({ photo_url: photoUrl });
  standInServer.respondWith(UPLOAD_ROUTE, () => Object.assign(atm, { photo_url: "/photo?v=2" }));
  standInServer.respondWith("DELETE /atms/{id}/photo", () => void (atm.photo_url = null));
  await renderApp(`/admin/atms/${atm.id}`, { signedInAs: standInServer.addAdmin() });
  await pressButton(photoUrl ? /Change the photo/ : /Add a photo/);
}

beforeEach(() => {
  deviceState.files.set(PHOTO.uri, "jpeg bytes");
  jest
    .mocked(ImagePicker.launchCameraAsync)
    .mockResolvedValue({ canceled: false, assets: [PHOTO] });
  jest
    .mocked(ImagePicker.launchImageLibraryAsync)
    .mockResolvedValue({ canceled: false, assets: [PHOTO] });
  setCameraPermission(true);
});

test.each(["Take a photo", "Choose from the library"])("“%s” uploads the photo", async (source) => {
  await openPhotoSheet();

  await pressButton(source);

  expect(await screen.findByText("Change the photo")).toBeVisible();
  expect(standInServer.getRequests(UPLOAD_ROUTE)[0]?.body).toContain("jpeg bytes");
});

test("offers the phone's settings when the camera is denied", async () => {
  setCameraPermission(false);
  await openPhotoSheet();

  await pressButton("Take a photo");

  expect(await screen.findByRole("button", { name: "Open settings" })).toBeVisible();
});

test.each([
  [4000, 3000, { width: 1024 }],
  [3000, 4000, { height: 1024 }],
  [800, 600, undefined],
])("uploads a %i×%i photo as a JPEG resized to %j", async (width, height, expectedSize) => {
  jest
    .mocked(ImagePicker.launchCameraAsync)
    .mockResolvedValue({ canceled: false, assets: [{ ...PHOTO, width, height }] });
  await openPhotoSheet();

  await pressButton("Take a photo");

  await screen.findByText("Photo saved.");
  expect(standInServer.getRequests(UPLOAD_ROUTE)[0]?.body).toContain(
    JSON.stringify({ format: "jpeg", size: expectedSize }),
  );
});

test("refuses a file that the phone cannot decode, without sending it", async () => {
  deviceState.files.delete(PHOTO.uri);
  await openPhotoSheet();

  await pressButton("Choose from the library");

  expect(await screen.findByText("This file is not a readable image.")).toBeVisible();
  expect(standInServer.getRequests(UPLOAD_ROUTE)).toHaveLength(0);
});

test("sends the same photo again after a connection failure", async () => {
  await openPhotoSheet();
  setOnline(false);
  await pressButton("Take a photo");
  await screen.findByText("No connection, try again");
  setOnline(true);

  await pressButton("Retry");

  expect(await screen.findByText("Photo saved.")).toBeVisible();
  expect(ImagePicker.launchCameraAsync).toHaveBeenCalledTimes(1);
});

test("removes the photo after a confirmation", async () => {
  await openPhotoSheet("/photo?v=1");
  await pressButton("Remove the photo");

  await pressButton("Remove");

  expect(await screen.findByText("Add a photo")).toBeVisible();
});
