import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";

import { queryClient } from "@/shared/lib/api/query-client";
import { getLanguage } from "@/shared/lib/i18n";
import { usePreferences } from "@/shared/lib/preferences";

import { saveSession, useSession } from "./session";
import { accountQuery, updateAccount } from "../services/account";
import { STAFF_KEY } from "../services/staff-api";

/** Applies a reassignment to the session, and makes the account's mail follow the app's language. */
export function useAccountSync(): void {
  const session = useSession((state) => state.session);
  const { data: account } = useQuery({ ...accountQuery, enabled: session !== null });
  const language = usePreferences(getLanguage);

  useEffect(() => {
    if (!session || !account || account.bank_id === session.bank_id) return;
    void saveSession({ ...session, bank_id: account.bank_id, role: account.role });
    void queryClient.resetQueries({ queryKey: [STAFF_KEY] });
  }, [account, session]);

  useEffect(() => {
    if (!account || account.language === language) return;
    // After a failure, the next entry into the staff area tries again.
    updateAccount({ language }).catch(() => undefined);
  }, [account, language]);
}
