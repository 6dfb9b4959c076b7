import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { useFormatter } from '../../context/FormatterContext.jsx';
import { describeAge } from '../../domain/dog/describeDog.js';
import AppText from '../ui/AppText.jsx';
import IconTile from '../ui/IconTile.jsx';
import RowCard from '../ui/RowCard.jsx';

function DetailRow({ icon, tone, label, text }) {
    return (
        <View accessible style={styles.row}>
            <IconTile icon={icon} tone={tone} />
            <View style={styles.text}>
                <AppText variant="caption">{label}</AppText>
                <AppText>{text}</AppText>
            </View>
        </View>
    );
}

export default function DogDetailsCard({ dog, todayDate }) {
    const { height, speed, formatDate } = useFormatter();
    const details = [
        { icon: 'medkit', tone: 'danger', label: 'Health notes', text: dog.healthNotes },
        { icon: 'flag', tone: 'warning', label: 'Training goals', text: dog.goalsText },
        {
            icon: 'calendar',
            label: 'Born',
            text: dog.birthDate && `${formatDate(dog.birthDate)} · ${describeAge(dog.birthDate, todayDate)}`,
        },
        {
            icon: 'resize',
            label: 'Shoulder height',
            text: dog.shoulderHeightM && height.formatWithUnit(dog.shoulderHeightM, 0, 1),
        },
        {
            icon: 'paw',
            tone: 'success',
            label: 'Gait zones',
            text: `Trots from ${speed.format(dog.walkMaxMs)}, runs from ${speed.formatWithUnit(dog.trotMaxMs)}`,
        },
    ];

    return (
        <RowCard>
            {details
                .filter((detail) => detail.text)
                .map((detail) => (
                    <DetailRow key={detail.label} {...detail} />
                ))}
        </RowCard>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', gap: SPACING.md, paddingVertical: SPACING.md },
    text: { flex: 1 },
});
