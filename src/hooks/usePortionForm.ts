import { useState } from 'react';

import type { Portion } from '@/domain/diary';
import { formatDecimal } from '@/domain/numbers';
import { parseNumber, requireRange } from '@/domain/parseNumber';
import { changeServing, getQuantityRange, type ServingOption } from '@/domain/servings';
import { isMeasureUnit } from '@/domain/units';

/** Text on the way to a small number, such as "", "0" or "0.", is not yet a mistake. */
const UNFINISHED_NUMBER = /^\s*0?[.,]?$/;

interface Draft {
  option: ServingOption;
  text: string;
  /** The unrounded value behind `text` until the user types, so that rounding changes no amount. */
  exactQuantity: number | null;
}

export interface PortionForm {
  option: ServingOption;
  quantityText: string;
  /** Null while the quantity is invalid. */
  portion: Portion | null;
  error: string | undefined;
  isDirty: boolean;
  setQuantityText(text: string): void;
  setPortion(portion: Portion): void;
  selectOption(option: ServingOption): void;
  /** Returns `portion`. When that is null, it shows the error. */
  submit(): Portion | null;
}

function createDraft({ servingLabel, grams, quantity }: Portion): Draft {
  return {
    option: { label: servingLabel, grams },
    text: formatDecimal(quantity),
    exactQuantity: quantity,
  };
}

export function usePortionForm(initialPortion: Portion): PortionForm {
  const [initialDraft] = useState(() => createDraft(initialPortion));
  const [draft, setDraft] = useState(initialDraft);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const { option, text, exactQuantity } = draft;

  const parsed =
    exactQuantity === null ? parseNumber(text) : { ok: true as const, value: exactQuantity };
  const quantity = requireRange(parsed, getQuantityRange(option.label));
  const toPortion = (value: number): Portion => ({
    servingLabel: option.label,
    grams: option.grams,
    quantity: value,
  });
  const portion = quantity.ok ? toPortion(quantity.value) : null;
  const isErrorVisible = hasSubmitted || exactQuantity !== null || !UNFINISHED_NUMBER.test(text);

  return {
    option,
    quantityText: text,
    portion,
    error: !quantity.ok && isErrorVisible ? quantity.message : undefined,
    isDirty: text !== initialDraft.text || option.label !== initialDraft.option.label,
    setQuantityText: (typedText) => setDraft({ option, text: typedText, exactQuantity: null }),
    setPortion: (nextPortion) => setDraft(createDraft(nextPortion)),
    selectOption(nextOption) {
      // Text that is no number cannot be converted to a unit, so it stays as typed.
      if (!parsed.ok && isMeasureUnit(nextOption.label)) setDraft({ ...draft, option: nextOption });
      else
        setDraft(createDraft(changeServing(toPortion(parsed.ok ? parsed.value : 1), nextOption)));
    },
    submit() {
      setHasSubmitted(true);
      return portion;
    },
  };
}
