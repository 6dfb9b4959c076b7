import TextField from './TextField.jsx';

/** A field for `createDecimalSchema`; the form holds the typed text. */
export default function NumberField({ isInteger = false, ...fieldProps }) {
    return (
        <TextField
            inputMode={isInteger ? 'numeric' : 'decimal'}
            returnKeyType="done"
            autoCorrect={false}
            {...fieldProps}
        />
    );
}
