import type {
  CandidateInputRequest,
  CandidateReview,
  ImportPreview,
  ImportRequest,
  ImportResult,
} from "@laafi/api-types";
import { queryOptions } from "@tanstack/react-query";

import { refreshAtms } from "@/features/atms/services/refresh";
import { fetchStaffData, STAFF_KEY } from "@/features/auth/services/staff-api";
import { queryClient } from "@/shared/lib/api/query-client";
import { MEGABYTE, prepareUpload } from "@/shared/lib/api/upload";
import { SECOND_MS } from "@/shared/lib/time";

const MAX_FILE_BYTES = 5 * MEGABYTE;
const BASE_TIMEOUT_MS = 10 * SECOND_MS;
/** The time to send one candidate and receive its review over a weak 3G connection. */
const TIMEOUT_PER_CANDIDATE_MS = 20;

export const mapDataQuery = queryOptions({
  queryKey: [STAFF_KEY, "import-candidates"],
  queryFn: () => fetchStaffData((api) => api.GET("/admin/import/candidates")),
  // The review works on a copy, so the data is fetched once for each visit of the screen.
  staleTime: "static",
  gcTime: 0,
});

function createRequestBody(candidates: CandidateInputRequest[]): ImportRequest {
  return {
    candidates: candidates.map(({ name, operator, lat, lon, bank_id, note }) => ({
      name,
      operator,
      lat,
      lon,
      bank_id,
      note,
    })),
  };
}

function getTimeoutMs(candidateCount: number): number {
  return BASE_TIMEOUT_MS + candidateCount * TIMEOUT_PER_CANDIDATE_MS;
}

export async function uploadImportFile(uri: string): Promise<ImportPreview> {
  const { init, timeoutMs } = await prepareUpload(uri, MAX_FILE_BYTES);
  return fetchStaffData((api) => api.POST("/admin/import/candidates", init), { timeoutMs });
}

export async function fetchReviews(
  candidates: CandidateInputRequest[],
): Promise<CandidateReview[]> {
  const { reviews } = await fetchStaffData(
    (api) => api.POST("/admin/import/review", { body: createRequestBody(candidates) }),
    { timeoutMs: getTimeoutMs(candidates.length) },
  );
  return reviews;
}

export async function importCandidates(candidates: CandidateInputRequest[]): Promise<ImportResult> {
  const result = await fetchStaffData(
    (api) => api.POST("/admin/import", { body: createRequestBody(candidates) }),
    { timeoutMs: getTimeoutMs(candidates.length) },
  );
  void queryClient.invalidateQueries({ queryKey: [STAFF_KEY] });
  void refreshAtms();
  return result;
}
