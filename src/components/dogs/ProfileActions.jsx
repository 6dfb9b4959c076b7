import { useNavigation } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { hasPermission } from '../../../functions/shared/roles.js';
import { SPACING } from '../../constants/theme.js';
import { useLeaveDog } from '../../hooks/useLeaveDog.js';
import AppText from '../ui/AppText.jsx';
import Card from '../ui/Card.jsx';
import Icon from '../ui/Icon.jsx';

const MIN_TILE_WIDTH = 84;

function ActionTile({ icon, label, onPress }) {
    const { fontScale } = useWindowDimensions();

    return (
        <Card label={label} onPress={onPress} style={[styles.tile, { flexBasis: MIN_TILE_WIDTH * fontScale }]}>
            <Icon name={icon} size={22} color="link" />
            <AppText variant="label" align="center" maxFontSizeMultiplier={1.5}>
                {label}
            </AppText>
        </Card>
    );
}

export default function ProfileActions({ dog }) {
    const navigation = useNavigation();
    const leaveDog = useLeaveDog();
    const isOwner = hasPermission(dog.role, 'manage');
    const openRoute = (routeName) => navigation.navigate(routeName, { dogId: dog.id });

    async function leaveAndClose() {
        if (await leaveDog(dog)) navigation.popToTop();
    }

    return (
        <View style={styles.tiles}>
            {isOwner && <ActionTile icon="people-outline" label="Sharing" onPress={() => openRoute('Sharing')} />}
            <ActionTile icon="document-text-outline" label="Export PDF" onPress={() => openRoute('DogReport')} />
            {isOwner ? (
                <ActionTile icon="swap-horizontal-outline" label="Hand over" onPress={() => openRoute('Handover')} />
            ) : (
                <ActionTile icon="exit-outline" label="Leave" onPress={leaveAndClose} />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
    tile: {
        flexGrow: 1,
        alignItems: 'center',
        gap: SPACING.xs,
        paddingHorizontal: SPACING.xs,
        paddingVertical: SPACING.md,
    },
});
