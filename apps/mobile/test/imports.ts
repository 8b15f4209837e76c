import type { CandidateReview, ImportCandidate } from "@laafi/api-types";
import { screen } from "@testing-library/react-native";
import { router } from "expo-router";

import { pressButton } from "./press-button";
import { renderApp } from "./render-app";
import { standInServer } from "./stand-in-server";

const READY_REVIEW: CandidateReview = {
  review_status: "ready",
  bank_id: null,
  bank_name: "Bank of Africa",
  duplicate_of: null,
  has_swapped_coordinates: false,
};

export const WITHOUT_BANK = {
  review_status: "bank_required",
  operator: null,
  bank_name: null,
} as const;

export function createCandidate(fields: Partial<ImportCandidate> = {}): ImportCandidate {
  return {
    ...READY_REVIEW,
    name: "Gounghin",
    operator: "BOA",
    lat: 12.36,
    lon: -1.55,
    note: null,
    is_branch: false,
    row_number: 2,
    position_error: null,
    ...fields,
  };
}

/** Opens the review of `candidates` over another screen. Every edit is reviewed as ready. */
export async function renderImportScreen(candidates = [createCandidate()]): Promise<void> {
  standInServer.respondWith("GET /admin/import/candidates", { candidates, skipped_row_count: 0 });
  standInServer.respondWith("POST /admin/import/review", ({ body }) => ({
    reviews: body.candidates.map(({ bank_id = null }) => ({ ...READY_REVIEW, bank_id })),
  }));
  standInServer.respondWith("POST /admin/import", ({ body }) => ({
    created_count: body.candidates.length,
    duplicate_count: 0,
  }));
  await renderApp("/account", { signedInAs: standInServer.addAdmin() });
  router.push("/admin/import");
  await screen.findByRole("radio", { name: /^All/ });
}

/** Confirms the import of the selection, and returns the request's body. */
export async function confirmImport(): Promise<unknown> {
  await pressButton(/^Import \d/);
  await pressButton("Confirm the import");
  await screen.findByText(/ATMs? imported/);
  return standInServer.getRequests("POST /admin/import")[0]?.body;
}
