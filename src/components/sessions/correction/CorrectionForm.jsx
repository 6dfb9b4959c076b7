import { useFormatter } from '../../../context/FormatterContext.jsx';
import { formatDiameter } from '../../../domain/calibration/rollerSize.js';
import { useCorrectionForm } from '../../../hooks/useCorrectionForm.js';
import { useRecord } from '../../../hooks/useRecord.js';
import SpeedChart from '../../charts/SpeedChart.jsx';
import NumberField from '../../form/NumberField.jsx';
import Button from '../../ui/Button.jsx';
import Card from '../../ui/Card.jsx';
import Screen from '../../ui/Screen.jsx';
import SectionHeader from '../../ui/SectionHeader.jsx';
import CorrectionPreview from './CorrectionPreview.jsx';
import DogField from './DogField.jsx';
import TrimOverlay from './TrimOverlay.jsx';
import TrimSteppers from './TrimSteppers.jsx';

export default function CorrectionForm({ title, dog, session, samples }) {
    const formatter = useFormatter();
    const { control, formState, dogs, previewSession, submit, isSaving } = useCorrectionForm(session, samples);
    const { record: treadmill } = useRecord('treadmill', session.treadmillId);
    const diameterHint =
        treadmill && treadmill.rollerDiameterMm !== session.rollerDiameterMm
            ? `${treadmill.nickname} is now set to ${formatDiameter(treadmill.rollerDiameterMm, formatter)}.`
            : 'Distance and speeds scale with it.';

    return (
        <Screen
            title={title}
            subtitle={`${dog.name} · ${formatter.formatShortDate(session.startedAt)}, ${formatter.formatTime(session.startedAt)}`}
            footer={
                <Button label="Save correction" isBusy={isSaving} isDisabled={!formState.isDirty} onPress={submit} />
            }
        >
            <CorrectionPreview control={control} session={session} previewSession={previewSession} />
            <Card>
                <SectionHeader title="Trim" subtitle="Drag the handles to keep only the real run" />
                <SpeedChart
                    samples={samples}
                    zones={session}
                    height={148}
                    overlay={<TrimOverlay control={control} durationSec={session.activeSec} />}
                />
                <TrimSteppers control={control} durationSec={session.activeSec} />
            </Card>
            <Card>
                <DogField control={control} dogs={dogs} />
                <NumberField
                    control={control}
                    name="rollerDiameterMm"
                    label="Roller diameter"
                    icon="disc-outline"
                    suffix="mm"
                    hint={diameterHint}
                />
            </Card>
        </Screen>
    );
}
