import { screen } from "@testing-library/react-native";

import { fillFields, renderAsAdmin } from "@test/admin-console";
import { pressButton } from "@test/press-button";
import { standInServer } from "@test/stand-in-server";

async function renderNewBankForm(name: string) {
  await renderAsAdmin("/admin/banks");
  await pressButton("New bank");
  await fillFields({ "Bank name": name });
}

test("lists a created bank", async () => {
  standInServer.respondWith("POST /admin/banks", ({ body }) =>
    standInServer.addBank({ name: body.name }),
  );
  await renderNewBankForm("Orabank");

  await pressButton("Create the bank");

  expect(await screen.findByText("Orabank")).toBeOnTheScreen();
});

test("lists a renamed bank", async () => {
  const bank = standInServer.addBank({ name: "BICIAB" });
  standInServer.respondWith("PATCH /admin/banks/{id}", ({ body }) => Object.assign(bank, body));
  await renderAsAdmin("/admin/banks");
  await pressButton(/BICIAB/);
  await fillFields({ "Bank name": "Vista Bank" });

  await pressButton("Save");

  expect(await screen.findByText("Vista Bank")).toBeOnTheScreen();
});

test("says that a name is taken", async () => {
  standInServer.forceRefusal("POST /admin/banks", "validation_error", {
    field_errors: { name: ["unique"] },
  });
  await renderNewBankForm("ECOBANK");

  await pressButton("Create the bank");

  expect(await screen.findByText("A bank already has this name.")).toBeOnTheScreen();
});

test("asks before discarding a typed name", async () => {
  await renderNewBankForm("Orabank");

  await pressButton("Cancel");

  expect(await screen.findByRole("button", { name: "Discard" })).toBeOnTheScreen();
});
