import { router } from "expo-router";
import FileText from "lucide-react-native/icons/file-text";
import Info from "lucide-react-native/icons/info";
import Landmark from "lucide-react-native/icons/landmark";
import Languages from "lucide-react-native/icons/languages";
import ListChecks from "lucide-react-native/icons/list-checks";
import MapPinPlus from "lucide-react-native/icons/map-pin-plus";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import SunMoon from "lucide-react-native/icons/sun-moon";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { openStaffArea } from "@/features/auth/lib/navigation";
import { ListRow } from "@/shared/components/ui/list-row";
import { ScrollScreen } from "@/shared/components/ui/scroll-screen";
import { SectionTitle } from "@/shared/components/ui/section-title";
import { getLanguage } from "@/shared/lib/i18n";
import { openLegalPage } from "@/shared/lib/legal-pages";
import { LANGUAGES, THEME_PREFERENCES, usePreferences } from "@/shared/lib/preferences";

import { ChoiceRow } from "../components/choice-row";
import { EraseCommentsRow } from "../components/erase-comments-row";
import { MutedAuthorsRow } from "../components/muted-authors-row";

// Not translated: a user must recognise their language whichever one is active.
const LANGUAGE_NAMES = { fr: "Français", en: "English" };

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const themePreference = usePreferences((preferences) => preferences.theme);

  return (
    <ScrollScreen title={t("common.settings")}>
      <ChoiceRow
        icon={Languages}
        title={t("settings.language")}
        options={LANGUAGES}
        value={getLanguage()}
        getLabel={(language) => LANGUAGE_NAMES[language]}
        onChange={(language) => usePreferences.setState({ language })}
      />
      <ChoiceRow
        icon={SunMoon}
        title={t("settings.theme.title")}
        options={THEME_PREFERENCES}
        value={themePreference}
        getLabel={(theme) => t(`settings.theme.${theme}`)}
        onChange={(theme) => usePreferences.setState({ theme })}
      />

      <SectionTitle title={t("settings.sections.map")} />
      <ListRow
        icon={ListChecks}
        title={t("settings.rules.title")}
        onPress={() => router.navigate("/settings/rules")}
      />
      <ListRow
        icon={MapPinPlus}
        title={t("atms.suggest")}
        onPress={() => router.navigate("/suggest")}
      />

      <SectionTitle title={t("settings.sections.privacy")} />
      <ListRow
        icon={ShieldCheck}
        title={t("settings.privacyPolicy")}
        onPress={() => openLegalPage("privacy")}
      />
      <MutedAuthorsRow />
      <EraseCommentsRow />

      <SectionTitle title={t("settings.appName")} />
      <ListRow icon={Landmark} title={t("auth.signIn.title")} onPress={openStaffArea} />
      <ListRow icon={FileText} title={t("settings.terms")} onPress={() => openLegalPage("terms")} />
      <ListRow
        icon={Info}
        title={t("settings.about.title")}
        onPress={() => router.navigate("/settings/about")}
      />
    </ScrollScreen>
  );
}
