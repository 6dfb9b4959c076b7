import { useWatch } from 'react-hook-form';
import { userSchema } from '../../../functions/shared/schemas/account.js';
import UnitsPreview from '../../components/account/UnitsPreview.jsx';
import ChoiceField from '../../components/form/ChoiceField.jsx';
import AppText from '../../components/ui/AppText.jsx';
import Button from '../../components/ui/Button.jsx';
import Card from '../../components/ui/Card.jsx';
import Screen from '../../components/ui/Screen.jsx';
import { useFormatter } from '../../context/FormatterContext.jsx';
import { useServices } from '../../context/ServicesContext.jsx';
import { useEditorForm } from '../../hooks/useEditorForm.js';
import { UNIT_NAMES } from '../../utils/units.js';

const unitsSchema = userSchema.pick(['unitsDistance', 'unitsWeight']);

const createOptions = (values) => values.map((value) => ({ value, label: UNIT_NAMES[value] }));

export default function UnitsScreen() {
    const { auth, store, userId } = useServices();
    const { unitsDistance, unitsWeight } = useFormatter();
    const form = useEditorForm({
        schema: unitsSchema,
        defaultValues: { unitsDistance, unitsWeight },
        onSave: (units) => store.saveRecord('user', { id: userId }, { ...units, email: auth.getSnapshot().user.email }),
    });
    const selectedUnits = useWatch({ control: form.control });

    return (
        <Screen title="Units" footer={<Button label="Use these units" isBusy={form.isSaving} onPress={form.submit} />}>
            <Card>
                <ChoiceField
                    control={form.control}
                    name="unitsDistance"
                    label="Distance and speed"
                    options={createOptions(['km', 'mi'])}
                />
                <ChoiceField
                    control={form.control}
                    name="unitsWeight"
                    label="Weight"
                    options={createOptions(['kg', 'lb'])}
                />
            </Card>
            <UnitsPreview unitSettings={selectedUnits} />
            <AppText variant="caption" align="center">
                Switching units never changes your records.
            </AppText>
        </Screen>
    );
}
