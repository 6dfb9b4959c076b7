import { useController } from 'react-hook-form';
import Input from './Input.jsx';

/** An `Input` bound to the field `name` of a react-hook-form `control`. */
export default function TextField({ control, name, ...inputProps }) {
    const { field, fieldState } = useController({ control, name });
    const { ref, value, onChange, onBlur } = field;

    return (
        <Input
            ref={ref}
            value={value ?? ''}
            onChangeText={onChange}
            onBlur={onBlur}
            error={fieldState.error?.message}
            {...inputProps}
        />
    );
}
