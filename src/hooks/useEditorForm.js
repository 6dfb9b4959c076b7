import { yupResolver } from '@hookform/resolvers/yup';
import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { filterFields } from '../utils/objectFields.js';
import { useAction } from './useAction.js';
import { useLeaveGuard } from './useLeaveGuard.js';

/**
 * The form of an editor screen: validates against `schema`, asks before unsaved edits are dropped, and shows a failed
 * save. `onSave(values, changedValues)` receives the cast values, and those of the edited fields alone.
 * `onSaved(result)` runs after it resolves, and goes back by default.
 */
export function useEditorForm({ schema, defaultValues, onSave, onSaved, getErrorMessage }) {
    const navigation = useNavigation();
    const form = useForm({ resolver: yupResolver(schema), defaultValues });
    const { isDirty, dirtyFields } = form.formState;
    const allowLeave = useLeaveGuard(isDirty);

    const [saveValues, isSaving] = useAction(async (values) => {
        const changedValues = filterFields(values, (name) => dirtyFields[name]);
        const result = await onSave(values, changedValues);
        allowLeave();
        if (onSaved) {
            onSaved(result);
        } else {
            navigation.goBack();
        }
    }, getErrorMessage);

    return { ...form, submit: () => form.handleSubmit(saveValues)(), isSaving, allowLeave };
}
