import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { object } from 'yup';

import { describeCodeError, isCodeRefusal } from '../domain/sharing/sharingErrors.js';
import { typedCodeSchema } from '../domain/sharing/typedCodeSchema.js';
import { useAction } from './useAction.js';

const resolver = yupResolver(object({ code: typedCodeSchema }));

/** The form of one `CodeField` named 'code'. A refusal by `redeemCode(code)` shows at the field, other errors as a toast. */
export function useCodeForm(redeemCode) {
    const { control, handleSubmit, setError } = useForm({ resolver, defaultValues: { code: '' } });

    const [submitCode, isSubmitting] = useAction(async ({ code }) => {
        try {
            await redeemCode(code);
        } catch (error) {
            if (!isCodeRefusal(error)) {
                throw error;
            }
            setError('code', { message: describeCodeError(error) });
        }
    });

    return { control, submit: () => handleSubmit(submitCode)(), isSubmitting };
}
