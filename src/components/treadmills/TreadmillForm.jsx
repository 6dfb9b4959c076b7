import { useNavigation } from '@react-navigation/native';

import { useDialog } from '../../context/DialogContext.jsx';
import { useServices } from '../../context/ServicesContext.jsx';
import { useAction } from '../../hooks/useAction.js';
import { useTreadmillForm } from '../../hooks/useTreadmillForm.js';
import { deleteTreadmill } from '../../services/treadmills/treadmillCommands.js';
import TextField from '../form/TextField.jsx';
import Button from '../ui/Button.jsx';
import Card from '../ui/Card.jsx';
import Screen from '../ui/Screen.jsx';
import RollerSizeCard from './RollerSizeCard.jsx';
import TreadmillSensorCard from './TreadmillSensorCard.jsx';

export default function TreadmillForm({ treadmill, pairedSensor, calibration }) {
    const navigation = useNavigation();
    const { store } = useServices();
    const { confirm } = useDialog();
    const form = useTreadmillForm({ treadmill, pairedSensor, calibration });

    const [confirmDeletion, isDeleting] = useAction(async () => {
        const isConfirmed = await confirm({
            icon: 'trash-outline',
            tone: 'danger',
            title: `Delete ${treadmill.nickname}?`,
            message: 'Its sensor is unpaired, and the sessions and results recorded on it are kept.',
            confirmLabel: 'Delete',
        });
        if (isConfirmed) {
            await deleteTreadmill(store, treadmill.id);
            form.allowLeave();
            navigation.goBack();
        }
    });

    return (
        <Screen
            title={treadmill ? 'Edit treadmill' : 'Add a treadmill'}
            footer={<Button label="Save treadmill" isBusy={form.isSaving} onPress={form.submit} />}
        >
            <Card>
                <TextField
                    control={form.control}
                    name="nickname"
                    label="Nickname"
                    placeholder="For example, Garage slatmill"
                    autoComplete="off"
                    returnKeyType="next"
                    submitBehavior="submit"
                    onSubmitEditing={() => form.setFocus('rollerSize')}
                />
            </Card>
            <RollerSizeCard form={form} />
            <TreadmillSensorCard form={form} />
            {treadmill && (
                <Button
                    label="Delete treadmill"
                    icon="trash-outline"
                    variant="dangerOutline"
                    isBusy={isDeleting}
                    onPress={confirmDeletion}
                />
            )}
        </Screen>
    );
}
