import EmailVerification from '../../components/account/EmailVerification.jsx';
import DogAccessGuard from '../../components/dogs/DogAccessGuard.jsx';
import AccessLists from '../../components/sharing/AccessLists.jsx';
import Button from '../../components/ui/Button.jsx';
import Card from '../../components/ui/Card.jsx';
import Screen from '../../components/ui/Screen.jsx';
import SectionHeader from '../../components/ui/SectionHeader.jsx';
import { useServices } from '../../context/ServicesContext.jsx';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { useObservable } from '../../hooks/useObservable.js';

export default function SharingScreen({ navigation, route }) {
    const { dogId } = route.params;
    const { user } = useObservable(useServices().auth);
    const isOnline = useIsOnline();

    const inviteButton = user?.isEmailVerified && (
        <Button
            label="Invite someone"
            icon="person-add-outline"
            isDisabled={!isOnline}
            onPress={() => navigation.navigate('ShareEditor', { dogId })}
        />
    );

    // `user` is null for one render during sign-out.
    return (
        user && (
            <DogAccessGuard dogId={dogId} permission="manage" title="Sharing">
                {(dog) => (
                    <Screen title="Sharing" subtitle={dog.name} footer={inviteButton}>
                        {!user.isEmailVerified && (
                            <Card>
                                <SectionHeader title="Verify your email to invite" />
                                <EmailVerification
                                    message={`Invitations are sent in your name. Open the link we sent to ${user.email} first.`}
                                />
                            </Card>
                        )}
                        <AccessLists dog={dog} ownerEmail={user.email} />
                    </Screen>
                )}
            </DogAccessGuard>
        )
    );
}
