import { openBrowserAsync } from "expo-web-browser";

import { getAdapters } from "./adapters";
import { getLanguage } from "./i18n";
import { showErrorToast } from "./toast";

export function openLegalPage(page: "terms" | "privacy"): void {
  openBrowserAsync(`${getAdapters().apiUrl}/${page}?lang=${getLanguage()}`).catch(showErrorToast);
}
