import { useServices } from '../context/ServicesContext.jsx';
import { useToast } from '../context/ToastContext.jsx';

/** Returns `sendInvitation(email, terms)`, which also tells the user whether the mail went out. */
export function useSendInvitation(dogId) {
    const { sharing } = useServices();
    const { showToast } = useToast();

    return async function sendInvitation(email, terms) {
        const { isMailSent } = await sharing.sendInvitation(dogId, email, terms);
        showToast(
            isMailSent
                ? { message: `Invitation sent to ${email}.`, tone: 'success' }
                : { message: 'The invitation is saved, but its email couldn’t be sent.', tone: 'warning' },
        );
    };
}
