import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { ROLE_DESCRIPTIONS, ROLE_LABELS } from '../../../functions/shared/roles.js';
import OptionRow from '../ui/OptionRow.jsx';
import RowCard from '../ui/RowCard.jsx';

const ROLE_OPTIONS = [
    { role: 'viewer', icon: 'eye', tone: 'neutral' },
    { role: 'trainer', icon: 'stopwatch', tone: 'warning' },
    { role: 'coowner', icon: 'people', tone: 'primary' },
];

export default function RoleField({ control, name }) {
    const { value, onChange } = useController({ control, name }).field;

    return (
        <View role="radiogroup" aria-label="Role">
            <RowCard>
                {ROLE_OPTIONS.map(({ role, icon, tone }) => (
                    <OptionRow
                        key={role}
                        icon={icon}
                        tone={tone}
                        title={ROLE_LABELS[role]}
                        subtitle={ROLE_DESCRIPTIONS[role]}
                        isSelected={role === value}
                        onPress={() => onChange(role)}
                    />
                ))}
            </RowCard>
        </View>
    );
}
