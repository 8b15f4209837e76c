import type { Page } from "@playwright/test";

import { TYPE_SCALE } from "@/shared/lib/theme/tokens";

const SYSTEM_TEXT_SCALE = 2;
const SMALL_VIEWPORT = { width: 320, height: 568 };

const LARGE_TEXT_CSS = Object.entries(TYPE_SCALE)
  .map(([name, { fontSize, lineHeight, maxScale }]) => {
    const scale = Math.min(SYSTEM_TEXT_SCALE, maxScale);
    return `.text-${name} {
      font-size: ${fontSize * scale}px !important;
      line-height: ${lineHeight * scale}px !important;
    }`;
  })
  .join("\n");

type Revert = () => Promise<unknown>;

/** Each variant changes the open page without a reload, and returns the function that reverts it. */
export const DISPLAY_VARIANTS = {
  dark: async (page: Page): Promise<Revert> => {
    await page.emulateMedia({ colorScheme: "dark" });
    return () => page.emulateMedia({ colorScheme: "light" });
  },
  small: async (page: Page): Promise<Revert> => {
    const viewport = await page.evaluate(() => ({ width: innerWidth, height: innerHeight }));
    await page.setViewportSize(SMALL_VIEWPORT);
    return () => page.setViewportSize(viewport);
  },
  "large-text": async (page: Page): Promise<Revert> => {
    const style = await page.addStyleTag({ content: LARGE_TEXT_CSS });
    return () => style.evaluate((element: Element) => element.remove());
  },
};

export async function emulateSafeArea(page: Page): Promise<void> {
  const session = await page.context().newCDPSession(page);
  await session.send("Emulation.setSafeAreaInsetsOverride", { insets: { top: 36, bottom: 20 } });
}
