// These read the current language; a component that calls them also calls useTranslation().
import { t } from "i18next";

import { DAY_MS, HOUR_MS, MINUTE_MS } from "./time";

function padTwoDigits(value: number): string {
  return String(value).padStart(2, "0");
}

export function formatNumber(value: number, maximumFractionDigits = 0): string {
  // Without formatParams, i18next creates and caches an Intl formatter for each distinct value.
  return t("format.number", { value, formatParams: { value: { maximumFractionDigits } } });
}

/** "180 m", "1,2 km" */
export function formatDistance(meters: number): string {
  const roundedMeters = Math.round(meters / 10) * 10;
  if (roundedMeters < 1000) return t("format.meters", { value: roundedMeters });
  return t("format.kilometers", { value: formatNumber(meters / 1000, meters < 10_000 ? 1 : 0) });
}

/** "35 min", "2 h 40", "3 j" */
export function formatDuration(durationMs: number): string {
  const totalMinutes = Math.max(0, Math.floor(durationMs / MINUTE_MS));
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return t("format.minutes", { value: minutes });
  if (hours >= 48) return t("format.days", { value: Math.floor(hours / 24) });
  if (minutes === 0) return t("format.hours", { value: hours });
  return t("format.hoursAndMinutes", { hours, minutes: padTwoDigits(minutes) });
}

/** The time since `timestamp` in one unit: "12 min", "4 h", "3 j" */
export function formatElapsedTime(timestamp: string, now: number): string {
  const elapsedMs = now - Date.parse(timestamp);
  return formatDuration(elapsedMs < HOUR_MS ? elapsedMs : elapsedMs - (elapsedMs % HOUR_MS));
}

/** "à l’instant", "il y a 12 min", "il y a 4 h" */
export function formatAge(timestamp: string, now: number): string {
  if (now - Date.parse(timestamp) < MINUTE_MS) return t("format.justNow");
  return t("format.ago", { duration: formatElapsedTime(timestamp, now) });
}

/** "3:12", or "1:03:12" from one hour. */
export function formatCountdown(totalSeconds: number): string {
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = padTwoDigits(totalSeconds % 60);
  return hours > 0 ? `${hours}:${padTwoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}

/** "08:52" */
export function formatClockTime(epochMs: number): string {
  const date = new Date(epochMs);
  return `${padTwoDigits(date.getHours())}:${padTwoDigits(date.getMinutes())}`;
}

/** "5 janv." */
export function formatDate(epochMs: number): string {
  return t("format.date", {
    date: new Date(epochMs),
    formatParams: { date: { day: "numeric", month: "short" } },
  });
}

/** "le 5 janv. à 16:20" */
export function formatDateTime(epochMs: number): string {
  return t("format.dateTime", { date: formatDate(epochMs), time: formatClockTime(epochMs) });
}

export function isSameDay(firstEpochMs: number, secondEpochMs: number): boolean {
  return new Date(firstEpochMs).toDateString() === new Date(secondEpochMs).toDateString();
}

/** "à 08:52", "hier à 16:20", "le 5 janv. à 16:20" */
export function formatCalendarTime(epochMs: number, now: number): string {
  const time = formatClockTime(epochMs);
  if (isSameDay(epochMs, now)) return t("format.today", { time });
  if (isSameDay(epochMs, now - DAY_MS)) return t("format.yesterday", { time });
  return formatDateTime(epochMs);
}
