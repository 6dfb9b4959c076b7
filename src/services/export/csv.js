import Papa from 'papaparse';

export const CSV_MIME_TYPE = 'text/csv';

// Excel reads a file without a byte order mark in the legacy code page, which corrupts accented names.
const BYTE_ORDER_MARK = '\ufeff';
// papaparse's default pattern ends in `.*$`, which does not match a cell that contains a line break.
const FORMULA_PATTERN = /^\s*[=+\-@]|^[\t\r]/;

function usesDecimalComma(languageTag) {
    return new Intl.NumberFormat(languageTag).format(0.5).includes(',');
}

/**
 * Returns the CSV text of `rows`. A column is `{ header, getValue(row, rowIndex), fractionDigits? }`; it is numeric
 * when `fractionDigits` is set, and a null value is an empty cell. Where `languageTag` has a decimal comma the
 * delimiter is a semicolon, as spreadsheets in those locales expect.
 */
export function createCsv({ columns, rows, languageTag }) {
    const hasDecimalComma = usesDecimalComma(languageTag);

    function formatCell(value, { fractionDigits }) {
        if (value === null || fractionDigits === undefined) return value;
        const decimal = value.toFixed(fractionDigits);
        return hasDecimalComma ? decimal.replace('.', ',') : decimal;
    }

    const table = [
        columns.map((column) => column.header),
        ...rows.map((row, rowIndex) =>
            columns.map((column) => formatCell(column.getValue(row, rowIndex) ?? null, column)),
        ),
    ];
    const text = Papa.unparse(table, { delimiter: hasDecimalComma ? ';' : ',', escapeFormulae: FORMULA_PATTERN });
    return BYTE_ORDER_MARK + text;
}
