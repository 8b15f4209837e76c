import { screen, userEvent, waitFor } from "@testing-library/react-native";

import { deviceState } from "@test/device";
import { pressButton } from "@test/press-button";
import { renderApp } from "@test/render-app";
import { standInServer } from "@test/stand-in-server";

const DEVICE_ID = "3f0c5a52-6f0e-4b57-9d43-0c1f6f1f7a11";
const OTHER_DEVICE_ID = "9b1d7c0e-2a44-4c1b-8e55-5d2a7b3c9e22";

async function openCommentOptions(authorDeviceId: string) {
  deviceState.secureStorage.set("device-id", DEVICE_ID);
  const atm = standInServer.addAtm();
  const report = standInServer.addReport({
    atm_id: atm.id,
    comment: "Écran noir",
    device_id: authorDeviceId,
  });
  await renderApp(`/atm/${atm.id}`);
  await pressButton("Comment options");
  return { id: report.id, headers: { "x-device-id": DEVICE_ID } };
}

test("flags the comment of another author", async () => {
  standInServer.respondWith("POST /comments/{id}/flag", undefined);
  const expectedRequest = await openCommentOptions(OTHER_DEVICE_ID);

  await pressButton("Send to moderators");

  expect(await screen.findByText("Thank you, a moderator will review it.")).toBeOnTheScreen();
  expect(standInServer.getRequests("POST /comments/{id}/flag")).toMatchObject([expectedRequest]);
});

test("removes the comment of a muted author before the refetch answers", async () => {
  standInServer.respondWith("POST /comments/{id}/mute", undefined);
  const expectedRequest = await openCommentOptions(OTHER_DEVICE_ID);
  standInServer.holdRequests("GET /atms/{id}");

  await userEvent.press(screen.getByRole("radio", { name: "Mute this author" }));
  await pressButton("Hide their comments");

  await waitFor(() => expect(screen.queryAllByText("Écran noir")).toHaveLength(0));
  expect(standInServer.getRequests("POST /comments/{id}/mute")).toMatchObject([expectedRequest]);
});

test("deletes the user's own comment", async () => {
  standInServer.respondWith("DELETE /comments/{id}", undefined);
  const expectedRequest = await openCommentOptions(DEVICE_ID);
  standInServer.holdRequests("GET /atms/{id}");

  await pressButton("Delete");

  expect(await screen.findByText("No recent comments.")).toBeOnTheScreen();
  expect(standInServer.getRequests("DELETE /comments/{id}")).toMatchObject([expectedRequest]);
});

test("offers neither flag nor mute on the user's own comment", async () => {
  await openCommentOptions(DEVICE_ID);

  expect(screen.getByText("Delete your comment?")).toBeOnTheScreen();
  expect(screen.queryAllByRole("radio")).toHaveLength(0);
});

test("keeps the sheet open when the request times out", async () => {
  standInServer.forceTimeout("POST /comments/{id}/flag");
  await openCommentOptions(OTHER_DEVICE_ID);

  await pressButton("Send to moderators");

  expect(await screen.findByRole("alert")).toHaveTextContent("No connection, try again");
});
