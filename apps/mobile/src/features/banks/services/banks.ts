import type { Bank, BankInputRequest } from "@laafi/api-types";
import { queryOptions } from "@tanstack/react-query";

import { refreshAtms } from "@/features/atms/services/refresh";
import { fetchStaffData, STAFF_KEY } from "@/features/auth/services/staff-api";
import { queryClient } from "@/shared/lib/api/query-client";

export const banksQuery = queryOptions({
  queryKey: [STAFF_KEY, "banks"],
  queryFn: () => fetchStaffData((api) => api.GET("/admin/banks")),
});

/** Lets a field show the bank before the list is refetched, and if that refetch fails. */
function cacheBank(savedBank: Bank): void {
  queryClient.setQueryData(banksQuery.queryKey, (banks = []) =>
    banks.some(({ id }) => id === savedBank.id)
      ? banks.map((bank) => (bank.id === savedBank.id ? { ...bank, ...savedBank } : bank))
      : [...banks, { ...savedBank, atm_count: 0 }],
  );
}

/** Renames the bank `bankId`, or creates a bank when it is undefined. */
export async function saveBank(bankId: string | undefined, body: BankInputRequest): Promise<Bank> {
  try {
    const bank = await fetchStaffData<Bank>((api) =>
      bankId
        ? api.PATCH("/admin/banks/{id}", { params: { path: { id: bankId } }, body })
        : api.POST("/admin/banks", { body }),
    );
    cacheBank(bank);
    void refreshAtms();
    return bank;
  } finally {
    // A refused name can belong to a bank that the cached list lacks, as after a lost response.
    void queryClient.invalidateQueries(banksQuery);
  }
}
