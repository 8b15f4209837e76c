import { screen } from "@testing-library/react-native";

import { Typography } from "@/shared/components/ui/typography";
import { SECOND_MS } from "@/shared/lib/time";
import { advanceTime } from "@test/device";
import { renderApp, waitForLiveConnection } from "@test/render-app";
import { standInServer } from "@test/stand-in-server";

import { startCooldown } from "../lib/cooldown";

jest.mock("@/shared/components/ui/typography", () => ({
  Typography: jest.fn(jest.requireActual("@/shared/components/ui/typography").Typography),
}));

test("the countdown's tick re-renders only the countdown", async () => {
  await renderApp(`/atm/${standInServer.addAtm().id}`);
  await waitForLiveConnection();
  startCooldown(300);
  await screen.findByText(/Next report in 4:5\d/);
  jest.mocked(Typography).mockClear();

  await advanceTime(SECOND_MS);

  const renderedTexts = jest.mocked(Typography).mock.calls.map(([props]) => props.children);
  expect(renderedTexts.join("")).toMatch(/^(Next report in 4:\d\d)+$/);
});
