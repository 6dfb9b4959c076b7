import { useNavigation } from '@react-navigation/native';

import { useServices } from '../../context/ServicesContext.jsx';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { useServerRecords } from '../../hooks/useServerRecords.js';
import RoleBadge from '../dogs/RoleBadge.jsx';
import Avatar from '../ui/Avatar.jsx';
import EmptyState from '../ui/EmptyState.jsx';
import ListRow from '../ui/ListRow.jsx';
import LoadingState from '../ui/LoadingState.jsx';
import RowCard from '../ui/RowCard.jsx';
import SectionHeader from '../ui/SectionHeader.jsx';
import ConnectionBanner from './ConnectionBanner.jsx';
import MemberRow from './MemberRow.jsx';
import SentInvitationRow from './SentInvitationRow.jsx';

function UnavailableState({ dog, queries }) {
    const isOnline = useIsOnline();
    if (!isOnline) {
        return (
            <EmptyState
                icon="cloud-offline-outline"
                tone="warning"
                title="You’re offline"
                message={`Seeing and changing who has access to ${dog.name} needs a connection.`}
            />
        );
    }
    if (queries.some(({ status }) => status === 'error')) {
        return (
            <EmptyState
                icon="alert-circle-outline"
                tone="danger"
                title="That didn’t load"
                message="The server couldn’t be reached. Nobody’s access has changed."
                actionLabel="Try again"
                actionIcon="refresh"
                actionVariant="secondary"
                onAction={() => queries.forEach(({ retry }) => retry())}
            />
        );
    }
    return <LoadingState />;
}

/** The members and pending invitations of a dog that the user owns. */
export default function AccessLists({ dog, ownerEmail }) {
    const navigation = useNavigation();
    const { sharing } = useServices();
    const shares = useServerRecords(sharing.subscribeToMembers, dog.id);
    const invitations = useServerRecords(sharing.subscribeToSentInvitations, dog.id);
    const openEditor = (params) => navigation.navigate('ShareEditor', { dogId: dog.id, ...params });

    if (shares.status !== 'ready' || invitations.status !== 'ready') {
        return <UnavailableState dog={dog} queries={[shares, invitations]} />;
    }
    if (shares.records.length === 0 && invitations.records.length === 0) {
        return (
            <>
                <ConnectionBanner action="Sharing" />
                <EmptyState
                    icon="people-outline"
                    title={`Only you can see ${dog.name}`}
                    message="Invite a co-owner, trainer or vet, and choose what they can do and for how long."
                />
            </>
        );
    }
    return (
        <>
            <ConnectionBanner action="Sharing" />
            <SectionHeader title="Members" />
            <RowCard>
                <ListRow leading={<Avatar name={ownerEmail} />} title="You" trailing={<RoleBadge role="owner" />} />
                {shares.records.map((share) => (
                    <MemberRow key={share.id} member={share} onPress={() => openEditor({ share })} />
                ))}
            </RowCard>
            {invitations.records.length > 0 && (
                <>
                    <SectionHeader title="Invited" subtitle="They get access once they accept." />
                    <RowCard>
                        {invitations.records.map((invitation) => (
                            <SentInvitationRow
                                key={invitation.id}
                                invitation={invitation}
                                onPress={() => openEditor({ invitation })}
                            />
                        ))}
                    </RowCard>
                </>
            )}
        </>
    );
}
