import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import KeyRound from "lucide-react-native/icons/key-round";
import LogOut from "lucide-react-native/icons/log-out";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmSheet } from "@/shared/components/ui/confirm-sheet";
import { ListRow } from "@/shared/components/ui/list-row";
import { QueryContent } from "@/shared/components/ui/query-content";
import { ScrollScreen } from "@/shared/components/ui/scroll-screen";
import { SectionTitle } from "@/shared/components/ui/section-title";
import { ListSkeleton } from "@/shared/components/ui/skeleton";

import { AccountDetails } from "../components/account-details";
import { useSession } from "../lib/session";
import { accountQuery } from "../services/account";
import { signOut } from "../services/credentials";

export function AccountScreen(): ReactNode {
  const { t } = useTranslation();
  const email = useSession((state) => state.session?.email);
  const query = useQuery(accountQuery);
  const [isSignOutOpen, setIsSignOutOpen] = useState(false);

  return (
    <ScrollScreen title={t("auth.account.title")}>
      <QueryContent query={query} skeleton={<ListSkeleton rowCount={3} />}>
        {(account) => <AccountDetails account={account} />}
      </QueryContent>
      <SectionTitle title={t("auth.account.security")} />
      <ListRow
        icon={KeyRound}
        title={t("auth.changePassword.title")}
        onPress={() => router.navigate("/account/password")}
      />
      <ListRow
        isDestructive
        icon={LogOut}
        title={t("auth.signOut.action")}
        onPress={() => setIsSignOutOpen(true)}
      />
      {isSignOutOpen && (
        <ConfirmSheet
          isDestructive
          icon={LogOut}
          title={t("auth.signOut.title")}
          subtitle={email}
          message={t("auth.signOut.message")}
          confirmLabel={t("auth.signOut.action")}
          onConfirm={signOut}
          onClose={() => setIsSignOutOpen(false)}
        />
      )}
    </ScrollScreen>
  );
}
