import Papa from 'papaparse';

export const CSV_MIME_TYPE = 'text/csv';

// Excel reads a file without a byte order mark in the legacy code page, which corrupts accented names.
const BYTE_ORDER_MARK = '\ufeff';
// papaparse's default pattern ends in `.*$`, which does not match a cell that contains a line break.
const FORMULA_PATTERN = /^\s*[=+\-@]|^[\t\r]/;

/**
 * Returns the CSV text of `rows`. A column is `{ header, getValue(row, rowIndex), fractionDigits? }`; it is numeric
 * when `fractionDigits` is set, and a null value is an empty cell. Where `decimalSeparator` is a comma the
 * delimiter is a semicolon, as spreadsheets in those locales expect.
 */
export function createCsv({ columns, rows, decimalSeparator }) {
    function formatCell(value, { fractionDigits }) {
        if (value === null || fractionDigits === undefined) return value;
        return value.toFixed(fractionDigits).replace('.', decimalSeparator);
    }

    const table = [
        columns.map((column) => column.header),
        ...rows.map((row, rowIndex) =>
            columns.map((column) => formatCell(column.getValue(row, rowIndex) ?? null, column)),
        ),
    ];
    const delimiter = decimalSeparator === ',' ? ';' : ',';
    return BYTE_ORDER_MARK + Papa.unparse(table, { delimiter, escapeFormulae: FORMULA_PATTERN });
}
