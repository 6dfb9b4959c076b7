import { object } from 'yup';

import { notesSchema } from '../../../functions/shared/schemas/fields.js';
import { useServices } from '../../context/ServicesContext.jsx';
import { useEditorForm } from '../../hooks/useEditorForm.js';
import TextField from '../form/TextField.jsx';
import Card from '../ui/Card.jsx';
import SectionHeader from '../ui/SectionHeader.jsx';

const noteFormSchema = object({ notes: notesSchema });

/** Save sits above the field, so that the keyboard cannot cover it. */
export default function SessionNoteForm({ session, onSaved }) {
    const { store } = useServices();
    const { control, submit } = useEditorForm({
        schema: noteFormSchema,
        defaultValues: { notes: session.notes ?? '' },
        onSave: (_values, { notes }) => notes !== undefined && store.updateSessionNotes(session, notes),
        onSaved,
    });

    return (
        <Card>
            <SectionHeader title="Note" actionLabel="Save note" onAction={submit} />
            <TextField
                control={control}
                name="notes"
                accessibilityLabel="Note"
                placeholder="How did it go?"
                multiline
                autoFocus
            />
        </Card>
    );
}
