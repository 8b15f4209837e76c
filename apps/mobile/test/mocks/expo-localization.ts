import { deviceState } from "./device-state";

export function getLocales() {
  return [{ languageCode: deviceState.languageCode }];
}
