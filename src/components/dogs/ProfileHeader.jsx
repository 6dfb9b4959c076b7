import { StyleSheet, View } from 'react-native';
import { hasPermission } from '../../../functions/shared/roles.js';
import { SPACING } from '../../constants/theme.js';
import { useServices } from '../../context/ServicesContext.jsx';
import { FITNESS_LABELS } from '../../domain/dog/describeDog.js';
import { useDogPhoto } from '../../hooks/useDogPhoto.js';
import { saveDogPhoto } from '../../services/dogs/dogPhoto.js';
import AppText from '../ui/AppText.jsx';
import Badge from '../ui/Badge.jsx';
import AvatarRow from './AvatarRow.jsx';
import DogAvatar from './DogAvatar.jsx';
import PhotoButton from './PhotoButton.jsx';
import RoleBadge from './RoleBadge.jsx';

const AVATAR_SIZE = 88;
const MAX_DISPLAY_NAME_LENGTH = 24;

const describeFitness = (fitness) => FITNESS_LABELS[fitness] + (fitness === 'athlete' ? '' : ' fitness');

export default function ProfileHeader({ dog, description }) {
    const { store } = useServices();
    const photo = useDogPhoto(dog);
    const avatar = <DogAvatar dog={dog} size={AVATAR_SIZE} />;
    const editableAvatar = (
        <PhotoButton hasPhoto={photo.jpeg !== null} onChange={(jpeg) => saveDogPhoto(store, dog.id, jpeg)}>
            {avatar}
        </PhotoButton>
    );

    return (
        <AvatarRow avatar={hasPermission(dog.role, 'edit') ? editableAvatar : avatar}>
            <AppText variant={dog.name.length > MAX_DISPLAY_NAME_LENGTH ? 'title' : 'display'} role="heading">
                {dog.name}
            </AppText>
            {description !== '' && <AppText variant="secondary">{description}</AppText>}
            <View style={styles.badges}>
                <RoleBadge role={dog.role} />
                {dog.fitness && <Badge label={describeFitness(dog.fitness)} tone="success" />}
            </View>
        </AvatarRow>
    );
}

const styles = StyleSheet.create({
    badges: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs + 2, marginTop: SPACING.xs },
});
