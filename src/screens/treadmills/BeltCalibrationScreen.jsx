import { yupResolver } from '@hookform/resolvers/yup';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';

import BluetoothBanner from '../../components/treadmills/BluetoothBanner.jsx';
import CalibrationActions from '../../components/treadmills/CalibrationActions.jsx';
import CalibrationCounter from '../../components/treadmills/CalibrationCounter.jsx';
import CalibrationResult from '../../components/treadmills/CalibrationResult.jsx';
import CalibrationSetup from '../../components/treadmills/CalibrationSetup.jsx';
import SensorProblemBanner from '../../components/treadmills/SensorProblemBanner.jsx';
import Screen from '../../components/ui/Screen.jsx';
import { useFormatter } from '../../context/FormatterContext.jsx';
import { useServices } from '../../context/ServicesContext.jsx';
import { createBeltFormSchema } from '../../domain/calibration/formSchemas.js';
import { useBeltCalibration } from '../../hooks/useBeltCalibration.js';
import { useLeaveGuard } from '../../hooks/useLeaveGuard.js';
import { useScreenAwake } from '../../hooks/useScreenAwake.js';

export default function BeltCalibrationScreen({ navigation, route }) {
    const { sensorId, nickname } = route.params;
    const { sensors } = useServices();
    const formatter = useFormatter();
    const calibration = useBeltCalibration(sensorId);
    const { step, reading, result } = calibration;
    const [unitSymbol, setUnitSymbol] = useState(formatter.unitsDistance === 'mi' ? 'in' : 'm');
    const form = useForm({
        resolver: yupResolver(createBeltFormSchema(formatter, unitSymbol)),
        defaultValues: { beltLengthM: '', lapCount: '5' },
    });
    const allowLeave = useLeaveGuard(step !== 'setup' && !result?.problem);

    useScreenAwake();
    useEffect(() => {
        sensors.requestAccess();
    }, [sensors]);

    function changeUnit(symbol) {
        setUnitSymbol(symbol);
        form.clearErrors('beltLengthM');
    }

    function applyResult() {
        allowLeave();
        navigation.popTo('TreadmillEditor', { calibration: { diameterMm: result.diameterMm } }, { merge: true });
    }

    return (
        <Screen
            // Each step starts scrolled to the top.
            key={step}
            title="Calibrate"
            subtitle={nickname}
            footer={
                <CalibrationActions
                    calibration={calibration}
                    onStart={() => form.handleSubmit(calibration.startCount)()}
                    onApply={applyResult}
                />
            }
        >
            <BluetoothBanner />
            {step === 'setup' && (
                <>
                    <SensorProblemBanner reading={reading} />
                    <CalibrationSetup control={form.control} unitSymbol={unitSymbol} onChangeUnit={changeUnit} />
                </>
            )}
            {step === 'counting' && (
                <CalibrationCounter
                    lapCount={calibration.lapCount}
                    revolutionCount={calibration.revolutionCount}
                    isTurning={reading.speedMs > 0}
                />
            )}
            {step === 'result' && <CalibrationResult result={result} />}
        </Screen>
    );
}
