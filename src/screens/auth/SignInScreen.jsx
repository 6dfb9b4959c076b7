import AuthLayout from '../../components/auth/AuthLayout.jsx';
import ExpiredSignInBanner from '../../components/auth/ExpiredSignInBanner.jsx';
import SubmitButton from '../../components/auth/SubmitButton.jsx';
import EmailField from '../../components/form/EmailField.jsx';
import PasswordField from '../../components/form/PasswordField.jsx';
import TextButton from '../../components/ui/TextButton.jsx';
import { useServices } from '../../context/ServicesContext.jsx';
import { signInSchema } from '../../domain/account/credentials.js';
import { useCredentialsForm } from '../../hooks/useCredentialsForm.js';
import { useObservable } from '../../hooks/useObservable.js';

export default function SignInScreen({ navigation, route }) {
    const { auth } = useServices();
    const { status, user } = useObservable(auth);
    const isExpired = status === 'expired';
    const form = useCredentialsForm({
        schema: signInSchema,
        defaultValues: { email: route.params?.email ?? (isExpired ? user.email : ''), password: '' },
        onSubmit: auth.signIn,
    });

    return (
        <AuthLayout
            title="Welcome back"
            prompt="New to Trotwell?"
            linkLabel="Create an account"
            onLinkPress={() => navigation.replace('SignUp', { email: form.getValues('email') })}
        >
            {isExpired && <ExpiredSignInBanner user={user} />}
            <EmailField
                control={form.control}
                name="email"
                returnKeyType="next"
                submitBehavior="submit"
                onSubmitEditing={() => form.setFocus('password')}
            />
            <PasswordField control={form.control} name="password" returnKeyType="go" onSubmitEditing={form.submit} />
            <SubmitButton form={form} label="Sign in" />
            <TextButton
                label="Forgot your password?"
                onPress={() => navigation.navigate('PasswordReset', { email: form.getValues('email') })}
            />
        </AuthLayout>
    );
}
