import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme.js';
import AppText from '../ui/AppText.jsx';
import Card from '../ui/Card.jsx';
import Icon from '../ui/Icon.jsx';
import SectionHeader from '../ui/SectionHeader.jsx';
import SessionNoteForm from './SessionNoteForm.jsx';

export default function SessionNote({ session, canEdit, isEditing, onEditingChange }) {
    const startEditing = () => onEditingChange(true);

    if (isEditing) {
        return <SessionNoteForm session={session} onSaved={() => onEditingChange(false)} />;
    }
    if (session.notes) {
        return (
            <Card style={styles.note}>
                <SectionHeader title="Note" actionLabel={canEdit ? 'Edit note' : undefined} onAction={startEditing} />
                <AppText selectable>{session.notes}</AppText>
            </Card>
        );
    }
    return (
        canEdit && (
            <Card label="Add a note" onPress={startEditing} style={styles.prompt}>
                <Icon name="create-outline" color="secondaryText" />
                <AppText color="secondaryText">Add a note</AppText>
            </Card>
        )
    );
}

const styles = StyleSheet.create({
    note: { gap: SPACING.xs },
    prompt: { flexDirection: 'row', alignItems: 'center' },
});
