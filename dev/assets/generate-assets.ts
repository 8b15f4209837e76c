// Renders the icons, splash images and marker images into apps/mobile/assets.
import path from "node:path";

import { chromium } from "@playwright/test";

import { createPinSvg, PIN_DIMENSIONS } from "@/features/map/lib/pin-svg";
import { PALETTES } from "@/shared/lib/theme/tokens";

import { getLaunchOptions } from "../../test/e2e/harness/chromium";

const OUTPUT_DIRECTORY = path.join(__dirname, "../../apps/mobile/assets");

type Asset = { name: string; svg: string; width: number; height: number };

function drawTile(cornerRadius: number): string {
  return `<rect width="100" height="100" rx="${cornerRadius}" fill="${PALETTES.light.brand}"/>`;
}

/** Lucide's map-pin-check-inside, as in the Logo component. `size` is a percentage of the icon. */
function drawMark(size: number): string {
  const offset = (100 - size) / 2;
  return `<path transform="translate(${offset} ${offset}) scale(${size / 24})"
    d="M20 10c0 4.993-5.539 10.193-7.399 11.799a1 1 0 0 1-1.202 0C9.539 20.193 4 14.993 4 10a8 8 0 0 1 16 0M9 10l2 2 4-4"
    fill="none" stroke="white" stroke-width="2" stroke-linecap="round" stroke-linejoin="round"/>`;
}

function createIcon(name: string, size: number, content: string): Asset {
  return { name, svg: `<svg viewBox="0 0 100 100">${content}</svg>`, width: size, height: size };
}

const icons = [
  createIcon("icon", 1024, drawTile(0) + drawMark(64)),
  // A launcher may mask all but the central 61% of an adaptive icon.
  createIcon("adaptive-icon", 432, drawMark(44)),
  createIcon("splash-icon", 512, drawTile(31) + drawMark(60)),
];

const pins = (["OK", "WARNING", "ERROR"] as const).flatMap((state) =>
  (["compact", "full"] as const).flatMap((size) =>
    [1, 2, 3].map((density) => ({
      name: `pins/${state.toLowerCase()}-${size}${density === 1 ? "" : `@${density}x`}`,
      svg: createPinSvg(state, size),
      width: PIN_DIMENSIONS[size].width * density,
      height: PIN_DIMENSIONS[size].height * density,
    })),
  ),
);

async function renderAssets(assets: Asset[]): Promise<void> {
  const browser = await chromium.launch(getLaunchOptions());
  const page = await browser.newPage();
  for (const { name, svg, width, height } of assets) {
    await page.setViewportSize({ width, height });
    await page.setContent(
      `<style>svg { position: fixed; inset: 0; width: 100%; height: 100% }</style>${svg}`,
    );
    await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, `${name}.png`),
      omitBackground: true,
    });
  }
  await browser.close();
}

void renderAssets([...icons, ...pins]);
