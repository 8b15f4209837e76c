import Constants from "expo-constants";
import { openBrowserAsync } from "expo-web-browser";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ListRow } from "@/shared/components/ui/list-row";
import { Logo } from "@/shared/components/ui/logo";
import { ScrollScreen } from "@/shared/components/ui/scroll-screen";
import { SectionTitle } from "@/shared/components/ui/section-title";
import { Typography } from "@/shared/components/ui/typography";
import { showErrorToast } from "@/shared/lib/toast";

const DATA_SOURCES = [
  { name: "openStreetMap", url: "https://www.openstreetmap.org/copyright" },
  { name: "geoNames", url: "https://www.geonames.org/about.html" },
] as const;

export function AboutScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollScreen title={t("settings.about.title")}>
      <View className="items-center pt-4">
        <Logo size={72} />
        <Typography variant="title" className="pt-4">
          {t("settings.appName")}
        </Typography>
        <Typography variant="label" color="muted">
          {t("settings.about.version", { version: Constants.expoConfig?.version })}
        </Typography>
      </View>

      <SectionTitle title={t("settings.about.name.title")} />
      <Typography color="muted">{t("settings.about.name.text")}</Typography>

      <SectionTitle title={t("settings.about.reliability.title")} />
      <Typography color="muted">{t("settings.about.reliability.text")}</Typography>

      <SectionTitle title={t("settings.about.credits.title")} />
      {DATA_SOURCES.map(({ name, url }) => (
        <ListRow
          key={name}
          title={t(`settings.about.credits.${name}`)}
          subtitle={t(`settings.about.credits.${name}Use`)}
          onPress={() => openBrowserAsync(url).catch(showErrorToast)}
        />
      ))}
    </ScrollScreen>
  );
}
