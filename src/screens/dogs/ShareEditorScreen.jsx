import DogAccessGuard from '../../components/dogs/DogAccessGuard.jsx';
import InvitationForm from '../../components/sharing/InvitationForm.jsx';
import ShareForm from '../../components/sharing/ShareForm.jsx';

export default function ShareEditorScreen({ route }) {
    const { dogId, share, invitation } = route.params;

    return (
        <DogAccessGuard dogId={dogId} permission="manage" title="Sharing">
            {(dog) =>
                share ? <ShareForm dog={dog} share={share} /> : <InvitationForm dog={dog} invitation={invitation} />
            }
        </DogAccessGuard>
    );
}
