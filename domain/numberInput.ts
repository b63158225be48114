export type NumberParseResult = { value: number } | { error: "notNumber" | "ambiguousNumber" };

const DEVANAGARI_DIGITS = "०१२३४५६७८९";
const ODIA_DIGITS = "୦୧୨୩୪୫୬୭୮୯";

const UNGROUPED = /^-?(\d+\.?\d*|\.\d+)$/;
const INDIAN_GROUPING = /^-?[1-9]\d?(,\d{2})*,\d{3}(\.\d*)?$/;
const WESTERN_GROUPING = /^-?[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/;
const DIGITS_WITH_SEPARATOR = /^(?=.*\d)(?=.*,)-?[\d.,]+$/;

/** Returns Latin digits, with a comma for every group separator. */
function normalizeNumberText(text: string): string {
  return text
    .trim()
    .replace(/[०-९]/g, (digit) => String(DEVANAGARI_DIGITS.indexOf(digit)))
    .replace(/[୦-୯]/g, (digit) => String(ODIA_DIGITS.indexOf(digit)))
    .replace(/\s*([.,])\s*/g, "$1")
    .replace(/\s+/g, ",");
}

/** A comma or space counts only as valid grouping, so "2,5" is an error and never 25. */
export function parseNumberInput(text: string): NumberParseResult {
  const normalized = normalizeNumberText(text);
  if ([UNGROUPED, INDIAN_GROUPING, WESTERN_GROUPING].some((pattern) => pattern.test(normalized))) {
    return { value: Number(normalized.replaceAll(",", "")) };
  }
  return { error: DIGITS_WITH_SEPARATOR.test(normalized) ? "ambiguousNumber" : "notNumber" };
}
