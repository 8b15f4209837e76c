import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useParams } from "@/features/atms/lib/use-atm-data";
import { InlineError } from "@/shared/components/ui/inline-error";
import { TextField } from "@/shared/components/ui/text-field";
import { isInsideBounds } from "@/shared/lib/geo";

import { PositionThumbnail } from "./position-thumbnail";
import {
  COORDINATE_KEYBOARD_TYPE,
  parsePosition,
  splitCoordinatePair,
  toPositionText,
  type PositionText,
} from "../lib/position-text";

const AXES = ["lat", "lon"] as const;

type PositionFieldProps = {
  value: PositionText;
  onChange: (value: PositionText) => void;
  error: string | undefined;
};

/** A position that is picked, located or typed. Validate its value with usePositionSchema(). */
export function PositionField({ value, onChange, error }: PositionFieldProps): ReactNode {
  const { t } = useTranslation();
  const bounds = useParams().data?.city_bounds;
  const position = parsePosition(value);
  const isInCity = position && bounds && isInsideBounds(position, bounds);

  function changeAxis(axis: keyof PositionText, text: string): void {
    // A pair that is typed key by key is incomplete until the input loses focus.
    const isKeystroke = text.slice(0, -1) === value[axis] || text === value[axis].slice(0, -1);
    const pair = isKeystroke ? null : splitCoordinatePair(text);
    onChange(pair ?? { ...value, [axis]: text });
  }

  function splitTypedPair(axis: keyof PositionText): void {
    const pair = splitCoordinatePair(value[axis]);
    if (pair) onChange(pair);
  }

  return (
    <View className="gap-1.5">
      <PositionThumbnail
        position={isInCity ? position : null}
        onChange={(newPosition) => onChange(toPositionText(newPosition))}
      />
      <View className="flex-row gap-3 pt-2.5">
        {AXES.map((axis) => (
          <View key={axis} className="flex-1">
            <TextField
              label={t(`map.position.${axis}`)}
              value={value[axis]}
              onChangeText={(text) => changeAxis(axis, text)}
              onBlur={() => splitTypedPair(axis)}
              isInvalid={Boolean(error)}
              keyboardType={COORDINATE_KEYBOARD_TYPE}
              autoCorrect={false}
            />
          </View>
        ))}
      </View>
      <InlineError message={error} />
    </View>
  );
}
