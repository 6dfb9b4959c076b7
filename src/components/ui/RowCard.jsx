import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import Card from './Card.jsx';
import RowList from './RowList.jsx';

export default function RowCard({ children }) {
    return (
        <Card style={styles.card}>
            <RowList>{children}</RowList>
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { paddingVertical: SPACING.xs / 2 },
});
