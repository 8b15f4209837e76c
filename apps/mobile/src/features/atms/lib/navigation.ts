import { router } from "expo-router";

export function openAtmDetail(atmId: string): void {
  router.navigate({ pathname: "/atm/[id]", params: { id: atmId } });
}
