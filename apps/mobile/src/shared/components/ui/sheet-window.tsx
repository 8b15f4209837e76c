import { createContext, use, type ReactNode } from "react";
import { Modal, Platform } from "react-native";
import { FullWindowOverlay } from "react-native-screens";

const IsInsideSheetContext = createContext(false);

type SheetWindowProps = { onRequestClose: () => void; children: ReactNode };

/**
 * The native layer of a Sheet. On iOS, two nested Modals that unmount together leave the outer one
 * frozen on screen, so a nested sheet uses an overlay. It cannot present a Modal or a system picker.
 */
export function SheetWindow({ onRequestClose, children }: SheetWindowProps): ReactNode {
  const isNested = use(IsInsideSheetContext);
  if (isNested && Platform.OS === "ios") return <FullWindowOverlay>{children}</FullWindowOverlay>;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onRequestClose}
    >
      <IsInsideSheetContext value>{children}</IsInsideSheetContext>
    </Modal>
  );
}
