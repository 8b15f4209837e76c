import { fireEvent, render, screen } from "@testing-library/react-native";
import type { ReactNode } from "react";
import { Keyboard, Modal, Platform } from "react-native";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";

import "@/shared/lib/i18n";

import { Sheet } from "./sheet";

const onClose = jest.fn();

function renderSheet(children?: ReactNode) {
  render(
    <SafeAreaInsetsContext value={{ top: 24, bottom: 48, left: 0, right: 0 }}>
      <Sheet title="Outer" onClose={onClose}>
        {children}
      </Sheet>
    </SafeAreaInsetsContext>,
  );
}

test("a nested sheet has its own Modal on Android only", () => {
  renderSheet(<Sheet title="Inner" onClose={onClose} />);

  expect(screen.getByRole("heading", { name: "Inner" })).toBeVisible();
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(Platform.OS === "android" ? 2 : 1);
});

test("dismisses the keyboard when it opens", () => {
  const dismissKeyboard = jest.spyOn(Keyboard, "dismiss");

  renderSheet();

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

test.each(["requestClose", "accessibilityEscape"])("closes on %s", (eventName) => {
  renderSheet();

  fireEvent(screen.getByRole("heading", { name: "Outer" }), eventName);

  expect(onClose).toHaveBeenCalledTimes(1);
});
