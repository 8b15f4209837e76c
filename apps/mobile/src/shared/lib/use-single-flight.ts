import { useRef } from "react";

/**
 * Ignores calls while `action` runs. A disabled button is not enough against a double tap: the
 * second tap can arrive before the render that disables it.
 */
export function useSingleFlight(action: () => unknown): () => Promise<void> {
  const isRunning = useRef(false);
  return async () => {
    if (isRunning.current) return;
    isRunning.current = true;
    try {
      await action();
    } finally {
      isRunning.current = false;
    }
  };
}
