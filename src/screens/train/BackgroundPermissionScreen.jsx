import EmptyState from '../../components/ui/EmptyState.jsx';
import Button from '../../components/ui/Button.jsx';
import ListRow from '../../components/ui/ListRow.jsx';
import RowCard from '../../components/ui/RowCard.jsx';
import Screen from '../../components/ui/Screen.jsx';
import TextButton from '../../components/ui/TextButton.jsx';
import { useBackgroundPermission } from '../../hooks/useBackgroundPermission.js';

export default function BackgroundPermissionScreen({ navigation }) {
    const { isBlocked, requestPermission, isRequesting } = useBackgroundPermission(() => navigation.goBack());

    return (
        <Screen
            title="Background recording"
            backIcon="close"
            hasBackdrop
            footer={
                <>
                    <Button
                        label={isBlocked ? 'Open settings' : 'Continue'}
                        isBusy={isRequesting}
                        onPress={requestPermission}
                    />
                    <TextButton label="Not now" onPress={() => navigation.goBack()} />
                </>
            }
        >
            <EmptyState
                icon="lock-closed"
                title="Record with the screen off"
                message={
                    isBlocked
                        ? 'Android keeps a recording running only with location permission. In settings, open Permissions and allow Location while using the app.'
                        : 'Android keeps a recording running only with location permission. If it asks, choose “While using the app” and allow notifications.'
                }
            >
                <RowCard>
                    <ListRow
                        icon="call-outline"
                        title="Lock the phone or take a call"
                        subtitle="Every dog’s session keeps going."
                    />
                    <ListRow
                        icon="shield-checkmark-outline"
                        tone="success"
                        title="Your location is never kept"
                        subtitle="Trotwell doesn’t use it, store it or send it anywhere."
                    />
                    <ListRow
                        icon="notifications-outline"
                        tone="warning"
                        title="Only while you record"
                        subtitle="A notification shows it, and goes with the last session."
                    />
                </RowCard>
            </EmptyState>
        </Screen>
    );
}
