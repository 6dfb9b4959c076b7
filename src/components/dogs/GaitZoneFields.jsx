import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { useFormatter } from '../../context/FormatterContext.jsx';
import { useTheme } from '../../context/ThemeContext.jsx';
import { suggestThresholds } from '../../domain/dog/suggestThresholds.js';
import { STEP_GAIT_LABELS } from '../../domain/workout/describeWorkout.js';
import { createShoulderHeightSchema } from '../../services/dogs/dogForm.js';
import NumberField from '../form/NumberField.jsx';
import AppText from '../ui/AppText.jsx';
import Banner from '../ui/Banner.jsx';
import ButtonRow from '../ui/ButtonRow.jsx';
import Card from '../ui/Card.jsx';
import SectionHeader from '../ui/SectionHeader.jsx';

const ZONE_GAITS = ['walk', 'trot', 'run'];

function ZoneScale() {
    const { tones } = useTheme();

    return (
        <View style={styles.scale} aria-hidden>
            {ZONE_GAITS.map((gait) => (
                <View key={gait} style={styles.zone}>
                    <View style={[styles.zoneBar, { backgroundColor: tones[gait].color }]} />
                    <AppText variant="captionStrong" tone={gait} align="center">
                        {STEP_GAIT_LABELS[gait]}
                    </AppText>
                </View>
            ))}
        </View>
    );
}

function ZoneSuggestion({ control, setValue }) {
    const formatter = useFormatter();
    const [heightText, typedWalkMax, typedTrotMax] = useWatch({
        control,
        name: ['shoulderHeightM', 'walkMaxMs', 'trotMaxMs'],
    });
    const shoulderHeightM = createShoulderHeightSchema(formatter).cast(heightText);
    if (shoulderHeightM === null) return null;

    const { walkMaxMs, trotMaxMs } = suggestThresholds(shoulderHeightM);
    const [walkMax, trotMax] = [walkMaxMs, trotMaxMs].map((speedMs) => formatter.speed.formatInput(speedMs));
    const isApplied = walkMax === typedWalkMax && trotMax === typedTrotMax;

    function applySuggestion() {
        setValue('walkMaxMs', walkMax, { shouldDirty: true, shouldValidate: true });
        setValue('trotMaxMs', trotMax, { shouldDirty: true, shouldValidate: true });
    }

    return (
        <Banner
            icon={isApplied ? 'checkmark-circle' : 'bulb'}
            tone={isApplied ? 'success' : 'primary'}
            message={
                isApplied
                    ? 'These speeds are an estimate from the height. Adjust them as you watch your dog.'
                    : `Estimate for this height: trots from ${walkMax} and runs from ${trotMax} ${formatter.speed.symbol}.`
            }
            actionLabel={!isApplied && 'Use these speeds'}
            onAction={applySuggestion}
        />
    );
}

export default function GaitZoneFields({ control, setValue }) {
    const { height, speed } = useFormatter();

    return (
        <Card>
            <SectionHeader title="Gait zones" subtitle="Changes apply to new sessions" />
            <ZoneScale />
            <ButtonRow>
                <NumberField control={control} name="walkMaxMs" label="Trots from" suffix={speed.symbol} />
                <NumberField control={control} name="trotMaxMs" label="Runs from" suffix={speed.symbol} />
            </ButtonRow>
            <NumberField
                control={control}
                name="shoulderHeightM"
                label="Shoulder height"
                suffix={height.symbol}
                placeholder="Optional"
                hint="The standard zones suit a large dog. Measure from the floor to the top of the shoulders for ones that fit."
            />
            <ZoneSuggestion control={control} setValue={setValue} />
        </Card>
    );
}

const styles = StyleSheet.create({
    scale: { flexDirection: 'row', gap: 3 },
    zone: { flex: 1, gap: SPACING.xs },
    zoneBar: { height: 8, borderRadius: 4 },
});
