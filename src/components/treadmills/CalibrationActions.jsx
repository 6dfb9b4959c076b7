import AppText from '../ui/AppText.jsx';
import Button from '../ui/Button.jsx';
import ButtonRow from '../ui/ButtonRow.jsx';

function describeReadiness({ hasPacket, isCadenceOnly, speedMs }) {
    if (!hasPacket) {
        return 'Nudge the belt to wake the sensor.';
    }
    if (isCadenceOnly) {
        return 'Switch the sensor to speed mode.';
    }
    return speedMs > 0 ? 'Waiting for the belt to stand still.' : 'Line up the marks before you tap.';
}

/** The buttons of the current step of `useBeltCalibration`. */
export default function CalibrationActions({ calibration, onStart, onApply }) {
    const { step, reading, result, isSettled, finishCount, resetCount } = calibration;

    if (step === 'result') {
        return result.problem ? (
            <Button label="Count again" icon="refresh" onPress={resetCount} />
        ) : (
            <ButtonRow>
                <Button label="Count again" variant="secondary" onPress={resetCount} />
                <Button label="Use this size" onPress={onApply} />
            </ButtonRow>
        );
    }
    return (
        <>
            <AppText variant="secondary" align="center" aria-live="polite" maxFontSizeMultiplier={1.4}>
                {describeReadiness(reading)}
            </AppText>
            {step === 'setup' ? (
                <Button label="Start counting" isDisabled={!isSettled} onPress={onStart} />
            ) : (
                <ButtonRow>
                    <Button label="Start over" variant="secondary" onPress={resetCount} />
                    <Button label="Done" isDisabled={!isSettled} onPress={finishCount} />
                </ButtonRow>
            )}
        </>
    );
}
