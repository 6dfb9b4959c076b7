import { useNavigation } from '@react-navigation/native';
import { mixed } from 'yup';

import { LIMITS } from '../../../functions/shared/limits.js';
import { competitionSchema } from '../../../functions/shared/schemas/competition.js';
import EventBoundary from '../../components/competitions/EventBoundary.jsx';
import EventTreadmillField from '../../components/competitions/EventTreadmillField.jsx';
import ReadOnlyBanner from '../../components/competitions/ReadOnlyBanner.jsx';
import RunDurationField from '../../components/competitions/RunDurationField.jsx';
import ChoiceField from '../../components/form/ChoiceField.jsx';
import DateField from '../../components/form/DateField.jsx';
import TextField from '../../components/form/TextField.jsx';
import Banner from '../../components/ui/Banner.jsx';
import Button from '../../components/ui/Button.jsx';
import Card from '../../components/ui/Card.jsx';
import Screen from '../../components/ui/Screen.jsx';
import { useFormatter } from '../../context/FormatterContext.jsx';
import { useServices } from '../../context/ServicesContext.jsx';
import { describeFormat, METRIC_LABELS } from '../../domain/competition/competitionText.js';
import { getEventTreadmill, getTreadmillFields } from '../../domain/competition/eventTreadmill.js';
import { useEditorForm } from '../../hooks/useEditorForm.js';
import { usePreferences } from '../../hooks/usePreferences.js';
import { useToday } from '../../hooks/useToday.js';
import { useTreadmills } from '../../hooks/useTreadmills.js';
import { toCalendarDate } from '../../utils/calendarDate.js';
import { createDecimalSchema } from '../../utils/createDecimalSchema.js';
import { describeError } from '../../utils/describeError.js';

const DEFAULT_RUN_SEC = 60;
const METRIC_OPTIONS = Object.entries(METRIC_LABELS).map(([value, label]) => ({ value, label }));
const MESSAGE_BY_REASON = { 'format-fixed': 'The run time and ranking can’t change once a run has started.' };

function createFormSchema(formatter) {
    return competitionSchema.pick(['name', 'date', 'metric']).shape({
        runSec: createDecimalSchema({
            formatter,
            ...LIMITS.competitionRunSec,
            isInteger: true,
            requiredMessage: 'Enter the time per run.',
        }),
        treadmill: mixed().required('Choose a treadmill.'),
    });
}

function toCompetitionFields({ treadmill, ...fields }) {
    return treadmill ? { ...fields, ...getTreadmillFields(treadmill) } : fields;
}

function CompetitionForm({ event }) {
    const navigation = useNavigation();
    const { competitions } = useServices();
    const formatter = useFormatter();
    const today = useToday();
    const { treadmills } = useTreadmills();
    const { selectedTreadmillId } = usePreferences().preferences;
    const competition = event?.competition;
    const hasRuns = Boolean(competition) && competition.status !== 'draft';
    const usualTreadmill = treadmills.find(({ id }) => id === selectedTreadmillId) ?? treadmills[0] ?? null;

    const { control, submit, isSaving } = useEditorForm({
        schema: createFormSchema(formatter),
        defaultValues: {
            name: competition?.name ?? '',
            date: competition?.date ?? toCalendarDate(today),
            runSec: String(competition?.runSec ?? DEFAULT_RUN_SEC),
            metric: competition?.metric ?? 'distance',
            treadmill: competition ? getEventTreadmill(competition, treadmills) : usualTreadmill,
        },
        onSave: (values, changedValues) =>
            competition
                ? competitions.updateCompetition(competition.id, toCompetitionFields(changedValues))
                : competitions.createCompetition(toCompetitionFields(values)),
        onSaved: competition ? undefined : ({ id }) => navigation.replace('Competition', { competitionId: id }),
        getErrorMessage: (error) => describeError(error, MESSAGE_BY_REASON),
    });

    return (
        <Screen
            title={competition ? 'Competition details' : 'New competition'}
            footer={<Button label={competition ? 'Save' : 'Create competition'} isBusy={isSaving} onPress={submit} />}
        >
            {event && <ReadOnlyBanner event={event} />}
            <Card>
                <TextField
                    control={control}
                    name="name"
                    label="Name"
                    icon="trophy-outline"
                    placeholder="Winter Mill Sprint"
                    autoCapitalize="words"
                    returnKeyType="done"
                />
                <DateField control={control} name="date" label="Date" />
                <EventTreadmillField
                    control={control}
                    name="treadmill"
                    defaultTreadmill={usualTreadmill}
                    hasRuns={hasRuns}
                />
            </Card>
            {event?.isFormatFixed ? (
                <Banner
                    icon="lock-closed"
                    tone="neutral"
                    title={describeFormat(competition)}
                    message={`${hasRuns ? 'The first run' : 'Moving to another phone'} fixed the run time and the ranking, so that all dogs are measured alike.`}
                />
            ) : (
                <Card>
                    <RunDurationField control={control} name="runSec" />
                    <ChoiceField
                        control={control}
                        name="metric"
                        label="Rank by"
                        options={METRIC_OPTIONS}
                        hint="Each dog’s best run counts. The first run fixes the time and the ranking."
                    />
                </Card>
            )}
        </Screen>
    );
}

export default function CompetitionEditorScreen({ route }) {
    const competitionId = route.params?.competitionId;
    if (!competitionId) {
        return <CompetitionForm event={null} />;
    }
    return (
        <EventBoundary competitionId={competitionId} title="Competition details">
            {(event) => <CompetitionForm event={event} />}
        </EventBoundary>
    );
}
