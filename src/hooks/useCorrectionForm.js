import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import { useAdapters } from '../context/AdaptersContext.jsx';
import { useDialog } from '../context/DialogContext.jsx';
import { useFormatter } from '../context/FormatterContext.jsx';
import { useServices } from '../context/ServicesContext.jsx';
import { useToast } from '../context/ToastContext.jsx';
import { correctSession } from '../domain/session/correctSession.js';
import { buildCorrection, createCorrectionSchema, getCorrectionDefaults } from '../domain/session/correctionForm.js';
import { formatClock } from '../utils/formatDuration.js';
import { useEditorForm } from './useEditorForm.js';
import { useRecordableDogs } from './useRecordableDogs.js';

/** The correction form, with the `dogs` that the session can move to and `previewSession(formValues)`. */
export function useCorrectionForm(session, samples) {
    const navigation = useNavigation();
    const { createId } = useAdapters();
    const { store } = useServices();
    const { confirm } = useDialog();
    const { showToast } = useToast();
    const formatter = useFormatter();
    const dogs = useRecordableDogs();
    const schema = useMemo(() => createCorrectionSchema(session, formatter), [session, formatter]);

    function applyValues(values) {
        const correction = buildCorrection(values, { session, dogs, formatter });
        return correction && correctSession(session, samples, correction);
    }

    async function saveCorrection(values) {
        const corrected = applyValues(values);
        const newSession = { ...corrected.session, id: createId() };
        await store.replaceSession(session, newSession, corrected.samples);
        return newSession;
    }

    function showCorrectedSession({ id, dogId, startedAt }) {
        navigation.popTo('SessionSummary', { dogId, sessionId: id, startedAt });
        showToast({ message: 'Session corrected' });
    }

    const form = useEditorForm({
        schema,
        defaultValues: getCorrectionDefaults(session, formatter),
        onSave: saveCorrection,
        onSaved: showCorrectedSession,
    });

    /** A move or a rescale can be reversed by another correction, but trimmed seconds are gone. */
    function confirmTrim({ startSec, endSec }) {
        const trimmedSec = session.activeSec - (endSec - startSec);
        return (
            trimmedSec === 0 ||
            confirm({
                icon: 'cut-outline',
                tone: 'danger',
                title: `Cut ${formatClock(trimmedSec)} from this session?`,
                message: 'The part outside the handles is removed and can’t be restored.',
                confirmLabel: 'Cut and save',
            })
        );
    }

    async function confirmAndSubmit(values) {
        if (await confirmTrim(values)) {
            await form.submit();
        }
    }

    return {
        ...form,
        dogs,
        previewSession: (formValues) => applyValues(schema.cast(formValues))?.session ?? null,
        submit: () => form.handleSubmit(confirmAndSubmit)(),
    };
}
