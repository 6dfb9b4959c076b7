import { useEffect } from 'react';
import { useAdapters } from '../../context/AdaptersContext.jsx';
import { useServices } from '../../context/ServicesContext.jsx';
import { useToast } from '../../context/ToastContext.jsx';
import { useAction } from '../../hooks/useAction.js';
import AppText from '../ui/AppText.jsx';
import Button from '../ui/Button.jsx';
import ButtonRow from '../ui/ButtonRow.jsx';

/** Resends the verification mail and checks the result, also by itself when the user returns from their mail app. */
export default function EmailVerification({ message }) {
    const { appState } = useAdapters();
    const { auth } = useServices();
    const { showToast } = useToast();

    useEffect(
        () =>
            appState.subscribe(({ isActive }) => {
                if (isActive) {
                    // The user did not ask for this check, so its failure is not shown.
                    auth.refreshUser().catch(() => {});
                }
            }),
        [appState, auth],
    );

    const [resendMail, isResending] = useAction(async () => {
        await auth.sendVerificationEmail();
        showToast({ message: `We sent a new link to ${auth.getSnapshot().user.email}.` });
    });

    const [checkVerification, isChecking] = useAction(async () => {
        const { isEmailVerified } = await auth.refreshUser();
        showToast(
            isEmailVerified
                ? { message: 'Your email is verified.' }
                : { message: 'Not verified yet. Open the link in the email first.', tone: 'warning' },
        );
    });

    return (
        <>
            <AppText variant="secondary">{message}</AppText>
            <ButtonRow>
                <Button label="Resend" variant="secondary" isBusy={isResending} onPress={resendMail} />
                <Button label="I’ve verified" isBusy={isChecking} onPress={checkVerification} />
            </ButtonRow>
        </>
    );
}
