import { useState } from 'react';

import { hasExpired } from '../../../functions/shared/roles.js';
import { useAdapters } from '../../context/AdaptersContext.jsx';
import { useServices } from '../../context/ServicesContext.jsx';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { useObservable } from '../../hooks/useObservable.js';
import { useServerRecords } from '../../hooks/useServerRecords.js';
import EmailVerification from '../account/EmailVerification.jsx';
import Banner from '../ui/Banner.jsx';
import Card from '../ui/Card.jsx';
import ListRow from '../ui/ListRow.jsx';
import RowCard from '../ui/RowCard.jsx';
import SectionHeader from '../ui/SectionHeader.jsx';
import InvitationCard from './InvitationCard.jsx';

function VerificationPrompt({ email }) {
    const { auth } = useServices();
    const [isExpanded, setIsExpanded] = useState(false);

    function expandPrompt() {
        setIsExpanded(true);
        // The link may have been opened already. If this check fails, the card's own button repeats it.
        auth.refreshUser().catch(() => {});
    }

    if (isExpanded) {
        return (
            <Card>
                <SectionHeader title="Verify your email" />
                <EmailVerification
                    message={`Open the link we sent to ${email}. Invitations to that address then appear here.`}
                />
            </Card>
        );
    }
    return (
        <RowCard>
            <ListRow
                icon="mail-unread"
                title="Expecting an invitation?"
                subtitle="Verify your email to see it"
                onPress={expandPrompt}
            />
        </RowCard>
    );
}

function ReceivedInvitations({ email }) {
    const { clock } = useAdapters();
    const { sharing } = useServices();
    const isOnline = useIsOnline();
    const { status, records, retry } = useServerRecords(sharing.subscribeToReceivedInvitations, email);

    if (status === 'error' && isOnline) {
        return <Banner message="Invitations couldn’t be checked." actionLabel="Try again" onAction={retry} />;
    }
    return records
        .filter((invitation) => !hasExpired(invitation, clock.now()))
        .map((invitation) => <InvitationCard key={invitation.id} invitation={invitation} />);
}

/** The invitations that the user has received, or the prompt to verify the address that they are sent to. */
export default function InvitationList() {
    const { status, user } = useObservable(useServices().auth);

    if (status !== 'signedIn') {
        return null;
    }
    return user.isEmailVerified ? (
        <ReceivedInvitations email={user.email} />
    ) : (
        <VerificationPrompt email={user.email} />
    );
}
