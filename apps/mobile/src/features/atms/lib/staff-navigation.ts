import { router } from "expo-router";

export function openAtmHistory(atmId: string): void {
  router.navigate({ pathname: "/operator/atms/[id]", params: { id: atmId } });
}
