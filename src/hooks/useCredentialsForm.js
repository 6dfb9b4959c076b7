import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { describeError } from '../utils/describeError.js';

const FIELD_BY_REASON = {
    'email-in-use': 'email',
    'invalid-email': 'email',
    'weak-password': 'password',
    'wrong-credentials': 'password',
};

const MESSAGE_BY_REASON = {
    'email-in-use': 'This email already has an account. Sign in instead.',
    'invalid-email': 'Enter an email address like name@example.com.',
    'weak-password': 'That password is too easy to guess. Choose a longer one.',
    'wrong-credentials': 'The email or password isn’t right.',
    'account-disabled': 'This account has been switched off.',
    offline: 'Trotwell can’t reach the server. Check your connection and try again.',
};

/**
 * A form that sends credentials. A refusal appears under its field, and any other failure as `requestError`.
 * `messageByReason` overrides the default messages.
 */
export function useCredentialsForm({ schema, defaultValues, onSubmit, messageByReason }) {
    const form = useForm({ resolver: yupResolver(schema), defaultValues });
    const { errors, isSubmitting } = form.formState;

    async function sendValues(values) {
        try {
            await onSubmit(values);
        } catch (error) {
            const message = describeError(error, { ...MESSAGE_BY_REASON, ...messageByReason });
            form.setError(FIELD_BY_REASON[error.reason] ?? 'root', { message });
        }
    }

    return {
        ...form,
        submit: () => !isSubmitting && form.handleSubmit(sendValues)(),
        isSubmitting,
        requestError: errors.root?.message,
    };
}
