import { signInSchema, signUpSchema } from './credentials.js';

const createSignUp = (password, confirmation = password) => ({ email: 'owner@example.com', password, confirmation });

test.each(['treadmill1', 'Лабрадор2027', 'two words 12'])('accepts the password %p', (password) => {
    expect(signUpSchema.isValidSync(createSignUp(password))).toBe(true);
});

test.each(['', 'short1', 'onlyletters', '1234567890'])('refuses the password %p', (password) => {
    expect(() => signUpSchema.validateSync(createSignUp(password))).toThrow('at least 10 characters');
});

test('refuses a confirmation that differs', () => {
    expect(() => signUpSchema.validateSync(createSignUp('treadmill1', 'treadmill2'))).toThrow('don’t match');
});

test("ignores an email's case and surrounding spaces", () => {
    expect(signInSchema.cast({ email: ' Owner@Example.COM ', password: 'x' }).email).toBe('owner@example.com');
});

test('keeps the spaces of a password', () => {
    expect(signInSchema.cast({ email: 'owner@example.com', password: ' x ' }).password).toBe(' x ');
});
