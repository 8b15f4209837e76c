import type { BlockedTerm, QueueReport } from "@laafi/api-types";
import { screen, userEvent, waitFor, within } from "@testing-library/react-native";

import { pressButton } from "@test/press-button";
import { renderApp } from "@test/render-app";
import { standInServer } from "@test/stand-in-server";

const QUEUE_ROUTE = "GET /admin/moderation/reports";
const REVIEW_ROUTE = "POST /admin/moderation/comments/{id}/review";
const BLOCK_ROUTE = "POST /admin/moderation/blocks";
const ROW_ID = "5c2e8d1a-7b3f-4e69-a0d4-1f6b9c8e7a33";

function serveQueue(...overrides: Partial<QueueReport>[]) {
  const results = overrides.map<QueueReport>((override) => ({
    id: ROW_ID,
    atm_name: "UBA Pissy",
    kind: "fault",
    fault_reason: null,
    comment: "Prêt rapide",
    comment_visibility: "visible",
    created_at: standInServer.getTimestamp(5),
    voided_at: null,
    flag_count: 0,
    has_device: true,
    device_report_count: 1,
    block_id: null,
    ...override,
  }));
  standInServer.respondWith(QUEUE_ROUTE, { next_cursor: null, results });
}

async function openTab(name: string) {
  await renderApp("/admin/moderation", { signedInAs: standInServer.addAdmin() });
  await userEvent.press(await screen.findByRole("tab", { name }));
}

describe("reports", () => {
  test.each<[Partial<QueueReport>, string[]]>([
    [{}, ["Hide", "Block"]],
    [{ flag_count: 1 }, ["Hide", "Keep", "Block"]],
    [{ comment_visibility: "held" }, ["Hide", "Restore", "Block"]],
    [{ comment_visibility: "hidden" }, ["Restore", "Block"]],
    [{ comment: null }, ["Block"]],
    [{ has_device: false }, ["Hide"]],
    [{ voided_at: "2027-01-15T12:00:00Z", block_id: ROW_ID }, ["Unblock"]],
  ])("a report with %j offers %j", async (override, expectedLabels) => {
    serveQueue(override);

    await openTab("Reports");

    const buttons = await screen.findAllByRole("button", { name: /UBA Pissy/ });
    const labels = buttons.map((button) => within(button).getByText(/./).props.children);
    expect(labels).toEqual(expectedLabels);
  });

  test.each([
    ["Hidden", "hidden", "No hidden comments."],
    ["Comments", "comments", "No comments yet."],
    ["All", "reports", "No reports yet."],
  ])("the %s chip loads the %s queue", async (name, queue, emptyMessage) => {
    serveQueue();
    await openTab("Reports");

    await userEvent.press(screen.getByRole("radio", { name }));

    expect(await screen.findByText(emptyMessage)).toBeOnTheScreen();
    expect(standInServer.getRequests(QUEUE_ROUTE).at(-1)?.query).toEqual({ queue });
  });

  test.each([
    ["Hide", true],
    ["Restore", false],
  ])("%s sends is_hidden=%s and reloads the queue", async (label, isHidden) => {
    serveQueue({ comment_visibility: "held", flag_count: 3 });
    standInServer.respondWith(REVIEW_ROUTE, () => void serveQueue());
    await openTab("Reports");

    await pressButton(`${label}, UBA Pissy`);

    expect(await screen.findByText("No comments to review.")).toBeOnTheScreen();
    expect(standInServer.getRequests(REVIEW_ROUTE)).toMatchObject([
      { id: ROW_ID, body: { is_hidden: isHidden } },
    ]);
  });

  test("keeps the comment in the queue when the review fails", async () => {
    serveQueue({});
    standInServer.forceTimeout(REVIEW_ROUTE);
    await openTab("Reports");

    await pressButton("Hide, UBA Pissy");

    expect(await screen.findByText("No connection, try again")).toBeOnTheScreen();
    expect(screen.getByText("Prêt rapide")).toBeOnTheScreen();
  });

  describe("block sheet", () => {
    beforeEach(async () => {
      serveQueue({ comment: null });
      standInServer.holdRequests(BLOCK_ROUTE);
      await openTab("Reports");
      await pressButton("Block, UBA Pissy");
    });

    async function confirmBlock() {
      await pressButton("Block the phone");
      await waitFor(() => expect(standInServer.getRequests(BLOCK_ROUTE)).toHaveLength(1));
      return standInServer.getRequests(BLOCK_ROUTE)[0]?.body;
    }

    test("keeps the device's reports by default", async () => {
      expect(await confirmBlock()).toEqual({ report_id: ROW_ID, void_reports: false });
    });

    test("voids the device's reports when the option is checked", async () => {
      await userEvent.press(screen.getByRole("checkbox", { name: "Also void all its reports" }));

      expect(await confirmBlock()).toEqual({ report_id: ROW_ID, void_reports: true });
    });
  });
});

test("unblocks a device whose report is detached", async () => {
  const blocks = [{ id: ROW_ID, blocked_at: standInServer.getTimestamp(5), report: null }];
  standInServer.respondWith("GET /admin/moderation/blocks", blocks);
  standInServer.respondWith("DELETE /admin/moderation/blocks/{id}", () => void blocks.pop());
  await openTab("Blocks");

  await pressButton(/^Unblock, Phone blocked/);
  await pressButton("Unblock the phone");

  expect(await screen.findByText("No blocked phones.")).toBeOnTheScreen();
});

describe("blocked terms", () => {
  const LOTTERY_TERM = { id: ROW_ID, term: "loterie" };

  async function submitTerm(term: string) {
    await userEvent.paste(await screen.findByLabelText("Word or phrase"), term);
    await pressButton("Block this term");
  }

  test("lists an added term and clears the field", async () => {
    const terms: BlockedTerm[] = [];
    standInServer.respondWith("GET /admin/moderation/terms", terms);
    standInServer.respondWith("POST /admin/moderation/terms", () => {
      terms.push(LOTTERY_TERM);
      return LOTTERY_TERM;
    });
    await openTab("Terms");

    await submitTerm("loterie");

    await screen.findByText("Term blocked.");
    expect(await screen.findByText("loterie")).toBeOnTheScreen();
    expect(screen.getByLabelText("Word or phrase")).toHaveDisplayValue("");
  });

  test("keeps a duplicate term in the field, with the reason", async () => {
    standInServer.respondWith("GET /admin/moderation/terms", [LOTTERY_TERM]);
    standInServer.forceRefusal("POST /admin/moderation/terms", "validation_error", {
      field_errors: { term: ["unique"] },
    });
    await openTab("Terms");

    await submitTerm("Loterie");

    expect(await screen.findByRole("alert")).toHaveTextContent("This term is already blocked.");
    expect(screen.getByLabelText("Word or phrase")).toHaveDisplayValue("Loterie");
  });

  test("keeps a half-typed term across a change of tab", async () => {
    serveQueue();
    standInServer.respondWith("GET /admin/moderation/terms", []);
    await openTab("Terms");
    await userEvent.paste(await screen.findByLabelText("Word or phrase"), "lote");

    await userEvent.press(screen.getByRole("tab", { name: "Reports" }));
    await userEvent.press(screen.getByRole("tab", { name: "Terms" }));

    expect(await screen.findByLabelText("Word or phrase")).toHaveDisplayValue("lote");
  });

  test("removes a term after confirmation", async () => {
    const terms = [LOTTERY_TERM];
    standInServer.respondWith("GET /admin/moderation/terms", terms);
    standInServer.respondWith("DELETE /admin/moderation/terms/{id}", () => void terms.pop());
    await openTab("Terms");

    await pressButton("Remove “loterie”");
    await pressButton("Remove the term");

    expect(await screen.findByText("No blocked terms.")).toBeOnTheScreen();
  });
});
