import { fireEvent, screen, userEvent } from "@testing-library/react-native";

import { pressButton } from "./press-button";
import { renderApp } from "./render-app";
import { standInServer } from "./stand-in-server";

export function renderAsAdmin(url: string): Promise<void> {
  return renderApp(url, { signedInAs: standInServer.addAdmin() });
}

/** Replaces the text of each field, which is named by its label. */
export async function fillFields(textByLabel: Record<string, string>): Promise<void> {
  for (const [label, text] of Object.entries(textByLabel)) {
    fireEvent.changeText(await screen.findByLabelText(label), text);
  }
}

export async function selectBank(name: string): Promise<void> {
  await pressButton("Bank");
  await userEvent.press(await screen.findByRole("radio", { name }));
}
