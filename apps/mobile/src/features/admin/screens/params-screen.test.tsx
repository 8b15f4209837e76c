import { screen, waitFor } from "@testing-library/react-native";

import { fillFields, renderAsAdmin } from "@test/admin-console";
import { pressButton } from "@test/press-button";
import { standInServer } from "@test/stand-in-server";

const WARN_LABEL = "“Warning” threshold";
const FAULT_LABEL = "“Out of order” threshold";
const DECAY_LABEL = "One report drops off every (hours)";
const COOLDOWN_LABEL = "Wait between two reports (minutes)";

test("saves the values entered", async () => {
  await renderAsAdmin("/admin/params");
  await fillFields({ [FAULT_LABEL]: "3", "West longitude": "-1,7" });

  await pressButton("Save");

  await screen.findByText("Rules updated.");
  expect(standInServer.params).toMatchObject({ fault_threshold: 3, city_bounds: { minLon: -1.7 } });
});

test.each([
  [{ [WARN_LABEL]: "2", [FAULT_LABEL]: "4" }, /at 2 fault reports, then “Out of order” at 4/],
  [{ [DECAY_LABEL]: "2" }, /“Working” again in 4\sh/],
  [{ [DECAY_LABEL]: "8" }, /“Working” again in 10\sh/],
  [{ [DECAY_LABEL]: "" }, /once the values entered are valid/],
  [{ [COOLDOWN_LABEL]: "90", [DECAY_LABEL]: "" }, /waits 1\sh\s30/],
  [{ [COOLDOWN_LABEL]: "0" }, /without waiting/],
  [{ "North latitude": "12.4" }, /30\skm from west to east and 18\skm from south to north/],
  [{ "North latitude": "12.3" }, /1 active ATM would be outside/],
])("describes the effect of %j", async (fields, expectedSentence) => {
  standInServer.addAtm();
  await renderAsAdmin("/admin/params");

  await fillFields(fields);

  expect(await screen.findByText(expectedSentence)).toBeOnTheScreen();
});

test.each([
  [{ [DECAY_LABEL]: "0" }, "Enter a whole number from 1 to 168."],
  [{ [DECAY_LABEL]: "1,5" }, "Enter a whole number from 1 to 168."],
  [{ [COOLDOWN_LABEL]: "" }, "Enter a whole number from 0 to 1,440."],
  [{ [WARN_LABEL]: "3" }, "This threshold must be above the “Warning” threshold."],
  [{ "South latitude": "NaN" }, "Enter a number from -90 to 90."],
  [{ "South latitude": "12.6" }, "Must be above the south latitude."],
  [{ "West longitude": "1.67" }, "Must be above the west longitude."],
])("refuses %j with a field error", async (fields, expectedMessage) => {
  await renderAsAdmin("/admin/params");
  await fillFields(fields);

  await pressButton("Save");

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(standInServer.getRequests("PATCH /admin/params")).toEqual([]);
});

test.each([
  [WARN_LABEL, "3", "1"],
  ["South latitude", "12.6", "12.2"],
])("clears the order error when %s is corrected", async (label, invalidText, validText) => {
  await renderAsAdmin("/admin/params");
  await fillFields({ [label]: invalidText });
  await pressButton("Save");
  await screen.findByRole("alert");

  await fillFields({ [label]: validText });

  await waitFor(() => expect(screen.queryByRole("alert")).not.toBeOnTheScreen());
});

test("shows how many ATMs the refused bounds exclude", async () => {
  standInServer.forceRefusal("PATCH /admin/params", "bounds_exclude_atms", { atm_count: 4 });
  await renderAsAdmin("/admin/params");

  await pressButton("Save");

  expect(await screen.findByText(/These bounds exclude 4/)).toBeOnTheScreen();
});
