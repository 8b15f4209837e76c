import { screen, userEvent } from "@testing-library/react-native";

import { pressButton } from "@test/press-button";
import { renderApp } from "@test/render-app";
import { standInServer } from "@test/stand-in-server";

const EMAIL = "monetique+gab@example.org";

async function requestLinkFromSignIn() {
  await renderApp("/sign-in");
  await userEvent.paste(screen.getByLabelText("E-mail address"), EMAIL);
  await pressButton("Forgot password?");
  await pressButton("Send the link");
}

test("requests a link for the address typed on sign-in", async () => {
  standInServer.respondWith("POST /auth/password-reset", undefined);

  await requestLinkFromSignIn();

  expect(await screen.findByRole("heading", { name: "Check your e-mail" })).toBeVisible();
  expect(standInServer.getRequests("POST /auth/password-reset")).toMatchObject([
    { body: { email: EMAIL } },
  ]);
});

test("returns to sign-in with the address kept", async () => {
  standInServer.respondWith("POST /auth/password-reset", undefined);
  await requestLinkFromSignIn();

  await pressButton("Back to sign-in");

  expect(await screen.findByLabelText("E-mail address")).toHaveDisplayValue(EMAIL);
});

test("shows a refusal instead of the confirmation", async () => {
  standInServer.forceRefusal("POST /auth/password-reset", "throttled");

  await requestLinkFromSignIn();

  expect(await screen.findByRole("alert")).toHaveTextContent(/^Too many attempts/);
  expect(screen.queryByText("Check your e-mail")).toBeNull();
});
