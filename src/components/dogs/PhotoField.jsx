import { useController, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { toJpegUri } from '../../services/dogs/dogPhoto.js';
import Avatar from '../ui/Avatar.jsx';
import IconTile from '../ui/IconTile.jsx';
import PhotoButton from './PhotoButton.jsx';

const AVATAR_SIZE = 96;

/** The dog form's `photoJpeg`. Without a photo it previews the initial of the typed name. */
export default function PhotoField({ control }) {
    const { value: jpeg, onChange } = useController({ control, name: 'photoJpeg' }).field;
    const name = useWatch({ control, name: 'name' }).trim();

    return (
        <PhotoButton hasPhoto={jpeg !== null} onChange={onChange} style={styles.button}>
            {jpeg || name ? (
                <Avatar name={name} imageUri={jpeg && toJpegUri(jpeg)} size={AVATAR_SIZE} />
            ) : (
                <IconTile icon="paw" size={AVATAR_SIZE} isRound />
            )}
        </PhotoButton>
    );
}

const styles = StyleSheet.create({
    button: { alignSelf: 'center', marginBottom: SPACING.xs },
});
