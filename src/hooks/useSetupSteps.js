import { useEffect } from 'react';

import { useServices } from '../context/ServicesContext.jsx';
import { listSetupSteps } from '../domain/account/setupSteps.js';
import { useDogs } from './useDogs.js';
import { usePreferences } from './usePreferences.js';
import { useRecord } from './useRecord.js';
import { useTreadmills } from './useTreadmills.js';

/** Returns the setup checklist's steps, or null from the moment they have all been done. */
export function useSetupSteps() {
    const { userId } = useServices();
    const dogs = useDogs();
    const { treadmills } = useTreadmills();
    const { record: user } = useRecord('user', userId);
    const { preferences, updatePreferences } = usePreferences();
    const steps = listSetupSteps({ dogs, treadmills, hasConfirmedUnits: user !== null });
    const areAllDone = steps.every((step) => step.isDone);

    useEffect(() => {
        if (areAllDone && !preferences.isSetupComplete) {
            // If this write fails, the only effect is that removing a goal later brings the checklist back.
            updatePreferences({ isSetupComplete: true }).catch(() => {});
        }
    }, [areAllDone, preferences.isSetupComplete, updatePreferences]);

    return areAllDone || preferences.isSetupComplete ? null : steps;
}
