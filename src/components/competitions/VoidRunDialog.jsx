import { yupResolver } from '@hookform/resolvers/yup';
import { useController, useForm } from 'react-hook-form';
import { boolean, object } from 'yup';

import { runSchema } from '../../../functions/shared/schemas/competition.js';
import { useServices } from '../../context/ServicesContext.jsx';
import { useAction } from '../../hooks/useAction.js';
import TextField from '../form/TextField.jsx';
import Dialog from '../ui/Dialog.jsx';
import SwitchRow from '../ui/SwitchRow.jsx';

const voidFormSchema = object({
    voidReason: runSchema.fields.voidReason.required('Enter a reason.'),
    isRerun: boolean(),
});

export default function VoidRunDialog({ run, entrant, onClose }) {
    const { competitions } = useServices();
    const { control, handleSubmit } = useForm({
        resolver: yupResolver(voidFormSchema),
        defaultValues: { voidReason: '', isRerun: false },
    });
    const rerunField = useController({ control, name: 'isRerun' }).field;

    const [voidRun, isBusy] = useAction(async ({ voidReason, isRerun }) => {
        await competitions.setVoidReason(run.competitionId, run.id, voidReason);
        if (isRerun) {
            await competitions.enqueueEntrant(run.competitionId, entrant.id, 'front');
        }
        onClose();
    });

    return (
        <Dialog
            icon="ban-outline"
            tone="danger"
            title={`Void this run of ${entrant.displayName}?`}
            message="It stops counting, and is listed in the results with your reason."
            confirmLabel="Void run"
            isBusy={isBusy}
            onConfirm={() => handleSubmit(voidRun)()}
            onCancel={onClose}
        >
            <TextField
                control={control}
                name="voidReason"
                label="Reason"
                placeholder="Handler pushed the belt"
                returnKeyType="done"
            />
            <SwitchRow title="Run again next" value={rerunField.value} onChange={rerunField.onChange} />
        </Dialog>
    );
}
