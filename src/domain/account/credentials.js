import { object, ref, string } from 'yup';
import { emailSchema } from '../../../functions/shared/schemas/fields.js';

const MIN_PASSWORD_LENGTH = 10;

export const PASSWORD_RULES = [
    { label: `${MIN_PASSWORD_LENGTH}+ characters`, isMet: (password) => [...password].length >= MIN_PASSWORD_LENGTH },
    { label: 'A letter', isMet: (password) => /\p{L}/u.test(password) },
    { label: 'A digit', isMet: (password) => /\d/.test(password) },
];

const currentPasswordSchema = string().required('Enter your password.');

export const signUpSchema = object({
    email: emailSchema,
    password: string()
        .defined()
        .test('rules', `Use at least ${MIN_PASSWORD_LENGTH} characters, with a letter and a digit.`, (password) =>
            PASSWORD_RULES.every((rule) => rule.isMet(password)),
        ),
    confirmation: string().oneOf([ref('password')], 'The two passwords don’t match.'),
});

export const signInSchema = object({ email: emailSchema, password: currentPasswordSchema });

export const passwordResetSchema = object({ email: emailSchema });

export const reauthenticationSchema = object({ password: currentPasswordSchema });
