import { ATM_DETAIL_KEY } from "@/features/atms/services/atm-detail";
import { fetchStaffData, sendStaffRequest, STAFF_KEY } from "@/features/auth/services/staff-api";
import { getAdapters } from "@/shared/lib/adapters";
import { queryClient } from "@/shared/lib/api/query-client";
import { MEGABYTE, prepareUpload } from "@/shared/lib/api/upload";

const MAX_PHOTO_BYTES = 10 * MEGABYTE;

export function resolvePhotoUrl(photoUrl: string): string {
  return `${getAdapters().apiUrl}${photoUrl}`;
}

async function refreshPhotoQueries(): Promise<void> {
  await Promise.all(
    [[STAFF_KEY], ATM_DETAIL_KEY].map((queryKey) => queryClient.invalidateQueries({ queryKey })),
  );
}

export async function uploadAtmPhoto({
  atmId,
  uri,
}: {
  atmId: string;
  uri: string;
}): Promise<void> {
  const { init, timeoutMs } = await prepareUpload(uri, MAX_PHOTO_BYTES);
  await fetchStaffData(
    (api) => api.PUT("/atms/{id}/photo", { params: { path: { id: atmId } }, ...init }),
    { timeoutMs },
  );
  await refreshPhotoQueries();
}

export async function deleteAtmPhoto(atmId: string): Promise<void> {
  await sendStaffRequest((api) =>
    api.DELETE("/atms/{id}/photo", { params: { path: { id: atmId } } }),
  );
  await refreshPhotoQueries();
}
