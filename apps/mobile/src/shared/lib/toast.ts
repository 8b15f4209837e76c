import type { AtmState } from "@laafi/api-types";
import { AccessibilityInfo } from "react-native";
import { create } from "zustand";

import { getErrorMessage } from "./api/error-message";
import { playHaptic } from "./haptics";

type Toast = { message: string; glyph: AtmState };

export const useToast = create<{ toast: Toast | null }>(() => ({ toast: null }));

function showToast(toast: Toast): void {
  useToast.setState({ toast });
  AccessibilityInfo.announceForAccessibility(toast.message);
}

export function showSuccessToast(message: string, glyph: AtmState = "OK"): void {
  playHaptic("success");
  showToast({ message, glyph });
}

export function showWarningToast(message: string): void {
  showToast({ message, glyph: "WARNING" });
}

/** For an action outside a form or sheet. Those show InlineError, since a sheet covers toasts. */
export function showErrorToast(error: unknown): void {
  showWarningToast(getErrorMessage(error));
}

export function hideToast(): void {
  useToast.setState({ toast: null });
}
