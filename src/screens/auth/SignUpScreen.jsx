import AuthLayout from '../../components/auth/AuthLayout.jsx';
import PasswordChecklist from '../../components/auth/PasswordChecklist.jsx';
import SubmitButton from '../../components/auth/SubmitButton.jsx';
import EmailField from '../../components/form/EmailField.jsx';
import PasswordField from '../../components/form/PasswordField.jsx';
import { useServices } from '../../context/ServicesContext.jsx';
import { signUpSchema } from '../../domain/account/credentials.js';
import { useCredentialsForm } from '../../hooks/useCredentialsForm.js';

export default function SignUpScreen({ navigation, route }) {
    const { auth } = useServices();
    const form = useCredentialsForm({
        schema: signUpSchema,
        defaultValues: { email: route.params?.email ?? '', password: '', confirmation: '' },
        onSubmit: auth.signUp,
    });

    return (
        <AuthLayout
            title="Create your account"
            prompt="Already have an account?"
            linkLabel="Sign in"
            onLinkPress={() => navigation.replace('SignIn', { email: form.getValues('email') })}
        >
            <EmailField
                control={form.control}
                name="email"
                returnKeyType="next"
                submitBehavior="submit"
                onSubmitEditing={() => form.setFocus('password')}
            />
            <PasswordField
                control={form.control}
                name="password"
                isNew
                returnKeyType="next"
                submitBehavior="submit"
                onSubmitEditing={() => form.setFocus('confirmation')}
            />
            <PasswordChecklist control={form.control} />
            <PasswordField
                control={form.control}
                name="confirmation"
                label="Confirm password"
                isNew
                returnKeyType="go"
                onSubmitEditing={form.submit}
            />
            <SubmitButton form={form} label="Create account" />
        </AuthLayout>
    );
}
