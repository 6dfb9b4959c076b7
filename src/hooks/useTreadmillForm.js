import { useEffect, useMemo, useState } from 'react';

import { useAdapters } from '../context/AdaptersContext.jsx';
import { useDialog } from '../context/DialogContext.jsx';
import { useFormatter } from '../context/FormatterContext.jsx';
import { useServices } from '../context/ServicesContext.jsx';
import { createTreadmillFormSchema } from '../domain/calibration/formSchemas.js';
import { DEFAULT_ROLLER_MEASURE, formatDiameter, formatRollerSizeInput } from '../domain/calibration/rollerSize.js';
import { assignSensor } from '../services/treadmills/treadmillCommands.js';
import { useEditorForm } from './useEditorForm.js';
import { useRecords } from './useRecords.js';

function getDefaultValues(treadmill, rollerMeasure, formatter) {
    return {
        nickname: treadmill?.nickname ?? '',
        rollerMeasure,
        rollerSize: treadmill ? formatRollerSizeInput(treadmill.rollerDiameterMm, rollerMeasure, formatter) : '',
        knownDiameterMm: treadmill?.rollerDiameterMm ?? null,
        sensor: { id: treadmill?.sensorId ?? null, name: treadmill?.sensorName ?? null },
    };
}

/**
 * The form of a new or existing `treadmill`. `pairedSensor` and `calibration` are what the pairing and
 * calibration screens hand back; like typed values, they are stored by `submit`.
 */
export function useTreadmillForm({ treadmill, pairedSensor, calibration }) {
    const { createId } = useAdapters();
    const { store } = useServices();
    const { confirm } = useDialog();
    const formatter = useFormatter();
    const { records: competitions } = useRecords('competition');
    const [treadmillId] = useState(() => treadmill?.id ?? createId());
    const schema = useMemo(() => createTreadmillFormSchema(formatter), [formatter]);
    const preferredMeasure = store.preferences.getSnapshot().rollerMeasure ?? DEFAULT_ROLLER_MEASURE;

    async function saveTreadmill({ rollerSize: diameterMm, rollerMeasure }, { nickname, sensor }) {
        const rollerDiameterMm = diameterMm === treadmill?.rollerDiameterMm ? undefined : diameterMm;
        await store.saveRecord('treadmill', { id: treadmillId }, { nickname, rollerDiameterMm });
        if (sensor) {
            await assignSensor(store, treadmillId, sensor);
        }
        await store.preferences.update(({ selectedTreadmillId }) => ({
            rollerMeasure,
            selectedTreadmillId: selectedTreadmillId ?? treadmillId,
        }));
    }

    const form = useEditorForm({
        schema,
        defaultValues: getDefaultValues(treadmill, preferredMeasure, formatter),
        onSave: saveTreadmill,
    });
    const { getValues, setValue } = form;

    useEffect(() => {
        if (pairedSensor) {
            setValue('sensor', pairedSensor, { shouldDirty: true });
        }
    }, [pairedSensor, setValue]);

    useEffect(() => {
        if (calibration) {
            const text = formatRollerSizeInput(calibration.diameterMm, getValues('rollerMeasure'), formatter);
            setValue('knownDiameterMm', calibration.diameterMm, { shouldDirty: true });
            setValue('rollerSize', text, { shouldDirty: true, shouldValidate: true });
        }
    }, [calibration, formatter, getValues, setValue]);

    async function confirmDiameter(diameterMm) {
        const competition = competitions.find(
            (candidate) => candidate.status === 'running' && candidate.treadmillId === treadmillId,
        );
        if (!competition || diameterMm === treadmill.rollerDiameterMm) {
            return true;
        }
        return confirm({
            icon: 'trophy-outline',
            tone: 'warning',
            title: 'Change the size mid-event?',
            message: `${competition.name} keeps ${formatDiameter(competition.rollerDiameterMm, formatter)} so that every run is measured alike, and the new size applies to training and later events.`,
            confirmLabel: 'Change size',
        });
    }

    const submit = () =>
        form.handleSubmit(async ({ rollerSize: diameterMm }) => {
            if (await confirmDiameter(diameterMm)) {
                await form.submit();
            }
        })();

    return { ...form, treadmillId, submit };
}
