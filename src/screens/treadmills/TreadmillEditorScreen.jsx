import { useState } from 'react';

import TreadmillForm from '../../components/treadmills/TreadmillForm.jsx';
import EmptyState from '../../components/ui/EmptyState.jsx';
import Screen from '../../components/ui/Screen.jsx';
import { useTreadmills } from '../../hooks/useTreadmills.js';

export default function TreadmillEditorScreen({ navigation, route }) {
    const { treadmillId, pairedSensor, calibration } = route.params ?? {};
    const { treadmills } = useTreadmills();
    // The form compares against the record as it was opened, whatever a download changes meanwhile.
    const [treadmill] = useState(() => treadmills.find(({ id }) => id === treadmillId));

    if (treadmillId && !treadmill) {
        return (
            <Screen title="Edit treadmill">
                <EmptyState
                    icon="speedometer-outline"
                    title="This treadmill was deleted"
                    message="The sessions recorded on it are kept."
                    actionLabel="All treadmills"
                    onAction={() => navigation.popTo('TreadmillList')}
                />
            </Screen>
        );
    }
    return <TreadmillForm treadmill={treadmill} pairedSensor={pairedSensor} calibration={calibration} />;
}
