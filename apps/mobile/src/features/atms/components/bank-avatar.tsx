import type { AtmState } from "@laafi/api-types";
import type { ReactNode } from "react";
import { View } from "react-native";

import { StateGlyph } from "@/shared/components/ui/state-glyph";
import { Typography } from "@/shared/components/ui/typography";

type BankAvatarProps = { shortName: string | undefined; state?: AtmState };

export function BankAvatar({ shortName, state }: BankAvatarProps): ReactNode {
  return (
    <View aria-hidden className="h-12 w-12 items-center justify-center rounded-md bg-surface-muted">
      <Typography variant="tab" weight="bold" numberOfLines={1} adjustsFontSizeToFit>
        {shortName}
      </Typography>
      {state && (
        <View className="absolute -bottom-1.5 -right-1.5 rounded-full bg-background p-0.5">
          <StateGlyph state={state} size={20} />
        </View>
      )}
    </View>
  );
}
