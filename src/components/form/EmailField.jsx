import TextField from './TextField.jsx';

export default function EmailField(fieldProps) {
    return (
        <TextField
            label="Email"
            icon="mail-outline"
            placeholder="you@example.com"
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            {...fieldProps}
        />
    );
}
