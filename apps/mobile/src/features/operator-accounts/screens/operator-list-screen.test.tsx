import { screen, userEvent } from "@testing-library/react-native";

import { renderAsAdmin } from "@test/admin-console";
import { standInServer } from "@test/stand-in-server";

function renderList() {
  return renderAsAdmin("/admin/operators");
}

test("says what to do when there is no operator", async () => {
  await renderList();

  expect(await screen.findByText(/^No operators yet/)).toBeVisible();
});

test("lists operators by address, with deactivated ones last", async () => {
  standInServer.addOperator({ email: "a@example.org", active: false });
  standInServer.addOperator({ email: "c@example.org", password: null });
  standInServer.addOperator({ email: "b@example.org" });

  await renderList();

  const badges = await screen.findAllByText(/^(Active|Invited|Deactivated)$/);
  expect(badges.map((badge) => badge.props.children)).toEqual(["Active", "Invited", "Deactivated"]);
});

test("finds operators by the name of their bank", async () => {
  const otherOperator = standInServer.addOperator();
  const bank = standInServer.addBank({ name: "Société Générale" });
  const operator = standInServer.addOperator({ bank_id: bank.id });
  await renderList();

  await userEvent.paste(await screen.findByLabelText("Search"), "societe");

  expect(screen.getByText(operator.email)).toBeVisible();
  expect(screen.queryByText(otherOperator.email)).toBeNull();
});
