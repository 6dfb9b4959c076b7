import { useState } from 'react';
import AuthLayout from '../../components/auth/AuthLayout.jsx';
import SubmitButton from '../../components/auth/SubmitButton.jsx';
import EmailField from '../../components/form/EmailField.jsx';
import AppText from '../../components/ui/AppText.jsx';
import Banner from '../../components/ui/Banner.jsx';
import { useServices } from '../../context/ServicesContext.jsx';
import { passwordResetSchema } from '../../domain/account/credentials.js';
import { useCredentialsForm } from '../../hooks/useCredentialsForm.js';

export default function PasswordResetScreen({ navigation, route }) {
    const { auth } = useServices();
    const [recipient, setRecipient] = useState(null);
    const form = useCredentialsForm({
        schema: passwordResetSchema,
        defaultValues: { email: route.params?.email ?? '' },
        async onSubmit({ email }) {
            setRecipient(null);
            await auth.sendPasswordReset(email);
            setRecipient(email);
        },
    });

    return (
        <AuthLayout
            title="Reset your password"
            prompt="Ready to go?"
            linkLabel="Back to sign in"
            onLinkPress={() => navigation.goBack()}
        >
            <AppText variant="secondary">We’ll email you a link to choose a new one.</AppText>
            <EmailField control={form.control} name="email" returnKeyType="send" onSubmitEditing={form.submit} />
            {recipient && (
                <Banner
                    icon="mail"
                    tone="success"
                    title="Check your inbox"
                    message={`If ${recipient} has an account, the link is on its way.`}
                />
            )}
            <SubmitButton form={form} label={recipient ? 'Send again' : 'Send reset link'} />
        </AuthLayout>
    );
}
