import { render, screen } from "@testing-library/react-native";
import Star from "lucide-react-native/icons/star";
import { colorScheme, cssInterop } from "nativewind";
import { Pressable, Text } from "react-native";
import { StyleSheet } from "react-native-css-interop";

import { IconButton } from "@/shared/components/ui/icon-button";
import { Typography } from "@/shared/components/ui/typography";
import { compileNativeStyles, findUsedClasses } from "@test/native-styles";

import { FLOATING_SHADOW, PALETTES } from "./tokens";

const compiledStyles = compileNativeStyles();

beforeAll(() => {
  StyleSheet.registerCompiled(compiledStyles);
  // NativeWind registers no component under Jest.
  cssInterop(Text, { className: "style" });
  cssInterop(Pressable, { className: "style" });
});

describe("every class in use", () => {
  const rules = compiledStyles.rules ?? {};
  const usedClasses = findUsedClasses(Object.keys(rules));

  test("compiles to a native style", () => {
    expect(usedClasses).toContain("active:opacity-70");
    expect(usedClasses.filter((name) => !rules[name]?.n?.[0]?.d?.length)).toEqual([]);
  });

  // NativeWind remounts a component, and so resets its state, when it first gets such a class.
  test("sets no variable, animation or container", () => {
    const remountingClasses = usedClasses.filter(
      (name) => rules[name]?.variables || rules[name]?.animation || rules[name]?.container,
    );

    expect(remountingClasses).toEqual([]);
  });
});

test.each(["light", "dark"] as const)("text has its font and its %s colour", (scheme) => {
  colorScheme.set(scheme);

  render(
    <Typography variant="section" color="muted" isTabular>
      180 m
    </Typography>,
  );

  expect(screen.getByText("180 m")).toHaveStyle({
    color: PALETTES[scheme].muted,
    fontFamily: "Inter_700Bold",
    fontSize: 18,
    fontVariant: ["tabular-nums"],
    lineHeight: 24,
  });
});

test("a floating button has a 48 dp target and keeps its inline shadow", () => {
  render(<IconButton icon={Star} label="Star" variant="floating" onPress={jest.fn()} />);

  expect(screen.getByRole("button")).toHaveStyle({ width: 48, height: 48, ...FLOATING_SHADOW });
});
