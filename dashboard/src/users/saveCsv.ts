import { unparse } from "papaparse";

import { saveFile } from "../common/saveFile";

/** Excel reads a CSV file as UTF-8 only if it starts with this. */
const BYTE_ORDER_MARK = "\uFEFF";

export const PASSWORDS_FILE_NAME = "machan-temporary-passwords.csv";

export function saveCsv(rows: Record<string, string | undefined>[], fileName: string) {
  const csv = unparse(rows, { escapeFormulae: true });
  saveFile(new Blob([BYTE_ORDER_MARK, csv], { type: "text/csv" }), fileName);
}
