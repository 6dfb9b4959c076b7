import { createContext, useContext } from 'react';

const FormatterContext = createContext(null);

export function FormatterProvider({ formatter, children }) {
    return <FormatterContext value={formatter}>{children}</FormatterContext>;
}

/** Returns the result of `createFormatter` for the phone's locale and the user's units. */
export function useFormatter() {
    return useContext(FormatterContext);
}
