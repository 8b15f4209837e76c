import type { Overview } from "@laafi/api-types";
import { screen } from "@testing-library/react-native";

import { renderAsAdmin } from "@test/admin-console";
import { pressButton } from "@test/press-button";
import { standInServer } from "@test/stand-in-server";

function setOverview(counts: Partial<Overview>) {
  standInServer.respondWith("GET /admin/overview", {
    atm_count: 120,
    bank_count: 12,
    operator_count: 8,
    pending_comment_count: 2,
    pending_suggestion_count: 3,
    ...counts,
  });
}

test.each([
  ["ATMs", "120"],
  ["Banks", "12"],
  ["Operators", "8"],
  ["Moderation", "2 to review"],
  ["Suggested ATMs", "3 to review"],
])("shows the row %s with %s", async (title, countText) => {
  setOverview({});

  await renderAsAdmin("/admin");

  const row = await screen.findByRole("button", { name: countText });
  expect(row).toHaveTextContent(title + countText);
});

test.each([
  [{ atm_count: 0 }, /Import the ATMs/],
  [{ operator_count: 0 }, /Invite an operator/],
])("points to the next setup step when %j", async (counts, name) => {
  setOverview(counts);

  await renderAsAdmin("/admin");

  expect(await screen.findByRole("button", { name })).toBeOnTheScreen();
});

test("refreshes the counts on return from a section", async () => {
  setOverview({});
  await renderAsAdmin("/admin");
  await screen.findByText("12");
  await pressButton("Banks");
  setOverview({ bank_count: 13 });

  await pressButton("Back");

  expect(await screen.findByText("13")).toBeOnTheScreen();
});

test.each([
  [/Operator Console/, "Whole city"],
  [/Import a file/, "Choose a file"],
  [/Invite an operator/, "Send the invitation"],
  [/My account/, "Change password"],
])("%s leads to “%s” in one press", async (buttonName, expectedText) => {
  setOverview({ operator_count: 0 });
  await renderAsAdmin("/admin");

  await pressButton(buttonName);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
