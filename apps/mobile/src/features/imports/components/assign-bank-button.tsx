import { useState, type ComponentProps, type ReactNode } from "react";

import { BankPickerSheet } from "@/features/banks/components/bank-picker-sheet";
import { Button } from "@/shared/components/ui/button";

import type { ReviewRow } from "../lib/review-rows";
import type { Review } from "../lib/use-review";

type AssignBankButtonProps = Pick<
  ComponentProps<typeof Button>,
  "label" | "variant" | "isCompact"
> & {
  review: Review;
  targetRows: ReviewRow[];
};

export function AssignBankButton(props: AssignBankButtonProps): ReactNode {
  const { review, targetRows, ...buttonProps } = props;
  const [isPicking, setIsPicking] = useState(false);
  if (targetRows.length === 0) return null;
  return (
    <>
      <Button
        {...buttonProps}
        isLoading={review.isAssigningBank}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <BankPickerSheet
          canCreate
          onSelect={(bank) => review.assignBank({ targetRows, bankId: bank.id })}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
