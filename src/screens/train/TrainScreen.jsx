import { useNavigation } from '@react-navigation/native';

import UpdateBanner from '../../components/account/UpdateBanner.jsx';
import SyncBanner from '../../components/sync/SyncBanner.jsx';
import DogTraining from '../../components/train/DogTraining.jsx';
import SetupChecklist from '../../components/train/SetupChecklist.jsx';
import BrandMark from '../../components/ui/BrandMark.jsx';
import EmptyState from '../../components/ui/EmptyState.jsx';
import Screen from '../../components/ui/Screen.jsx';
import { useDogs } from '../../hooks/useDogs.js';
import { usePreferences } from '../../hooks/usePreferences.js';
import { useSetupSteps } from '../../hooks/useSetupSteps.js';
import { useTreadmills } from '../../hooks/useTreadmills.js';

const findSelected = (records, selectedId) => records.find((record) => record.id === selectedId) ?? records[0];

export default function TrainScreen() {
    const navigation = useNavigation();
    const dogs = useDogs();
    const { treadmills } = useTreadmills();
    const { preferences } = usePreferences();
    const setupSteps = useSetupSteps();
    const dog = findSelected(dogs, preferences.selectedDogId);
    const treadmill = findSelected(treadmills, preferences.selectedTreadmillId);
    const checklist = setupSteps && <SetupChecklist steps={setupSteps} />;

    return (
        <Screen isTab hasBackdrop title="Train" headerRight={<BrandMark />}>
            <UpdateBanner />
            <SyncBanner />
            {dog ? (
                <DogTraining dog={dog} treadmill={treadmill} hasOtherDogs={dogs.length > 1} checklist={checklist} />
            ) : (
                <>
                    {checklist}
                    <EmptyState
                        icon="paw-outline"
                        title="Who’s training?"
                        message="Add a dog and a treadmill, and each run of the week shows up here."
                        actionLabel="Add your dog"
                        actionIcon="add"
                        onAction={() => navigation.navigate('DogEditor')}
                    />
                </>
            )}
        </Screen>
    );
}
