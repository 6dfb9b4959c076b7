import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useThemedStyles } from '../../hooks/useThemedStyles.js';
import Icon from '../ui/Icon.jsx';
import Touchable from '../ui/Touchable.jsx';
import PhotoPicker from './PhotoPicker.jsx';

const BADGE_SIZE = 30;

/** Wraps an avatar in a button, with a camera badge, that opens the photo flow. */
export default function PhotoButton({ hasPhoto, onChange, style, children }) {
    const styles = useThemedStyles(createStyles);
    const [isPickerOpen, setIsPickerOpen] = useState(false);

    return (
        <>
            <Touchable
                label={hasPhoto ? 'Change photo' : 'Add a photo'}
                onPress={() => setIsPickerOpen(true)}
                style={style}
            >
                {children}
                <View style={styles.badge}>
                    <Icon name="camera" size={16} color="link" />
                </View>
            </Touchable>
            {isPickerOpen && (
                <PhotoPicker hasPhoto={hasPhoto} onChange={onChange} onClose={() => setIsPickerOpen(false)} />
            )}
        </>
    );
}

const createStyles = ({ colors, shadows }) =>
    StyleSheet.create({
        badge: {
            position: 'absolute',
            right: -2,
            bottom: -2,
            width: BADGE_SIZE,
            height: BADGE_SIZE,
            alignItems: 'center',
            justifyContent: 'center',
            borderRadius: BADGE_SIZE / 2,
            borderWidth: 1,
            borderColor: colors.border,
            backgroundColor: colors.card,
            boxShadow: shadows.card,
        },
    });
