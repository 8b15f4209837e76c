import type { ThemePreference } from "@/shared/lib/preferences";

const darkMediaQuery = window.matchMedia("(prefers-color-scheme: dark)");

export function setColorScheme(theme: ThemePreference): void {
  function applyTheme(): void {
    const isDark = theme === "system" ? darkMediaQuery.matches : theme === "dark";
    document.documentElement.classList.toggle("dark", isDark);
  }
  darkMediaQuery.onchange = applyTheme;
  applyTheme();
}
