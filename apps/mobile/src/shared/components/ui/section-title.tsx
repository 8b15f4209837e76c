import type { ReactNode } from "react";

import { Typography } from "./typography";

export function SectionTitle({ title }: { title: string }): ReactNode {
  return (
    <Typography role="heading" variant="section" className="pb-1 pt-6">
      {title}
    </Typography>
  );
}
