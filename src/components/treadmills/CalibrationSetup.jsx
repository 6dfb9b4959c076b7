import AppText from '../ui/AppText.jsx';
import NumberField from '../form/NumberField.jsx';
import Card from '../ui/Card.jsx';
import SectionHeader from '../ui/SectionHeader.jsx';
import BeltDrawing from './BeltDrawing.jsx';
import UnitSwitch from './UnitSwitch.jsx';

export default function CalibrationSetup({ control, unitSymbol, onChangeUnit }) {
    return (
        <>
            <Card>
                <SectionHeader title="Mark and measure the belt" />
                <BeltDrawing />
                <AppText variant="secondary">
                    Stick tape across the belt and beside it on the frame. Measure once around the belt, from the mark
                    back to the mark, then line the two up.
                </AppText>
            </Card>
            <Card>
                <NumberField
                    control={control}
                    name="beltLengthM"
                    label="Belt length"
                    trailing={<UnitSwitch symbols={['m', 'in']} value={unitSymbol} onChange={onChangeUnit} />}
                />
                <NumberField
                    control={control}
                    name="lapCount"
                    label="Laps to push"
                    hint="More laps give a more precise size."
                    isInteger
                />
            </Card>
        </>
    );
}
