import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme.js';
import { useFormatter } from '../../context/FormatterContext.jsx';
import { formatCount } from '../../utils/formatCount.js';
import AppText from '../ui/AppText.jsx';
import Badge from '../ui/Badge.jsx';
import Card from '../ui/Card.jsx';
import Figure from '../ui/Figure.jsx';
import BeltDrawing from './BeltDrawing.jsx';

export default function CalibrationCounter({ lapCount, revolutionCount, isTurning }) {
    const formatter = useFormatter();

    return (
        <>
            <Card isFeature>
                <AppText variant="title" role="heading" align="center">
                    Push the belt {formatCount(lapCount, 'lap')}
                </AppText>
                <Figure
                    value={formatter.formatNumber(revolutionCount)}
                    label="Roller turns"
                    size="hero"
                    align="center"
                />
                <Badge
                    label={isTurning ? 'Belt moving' : 'Belt still'}
                    icon={isTurning ? 'sync' : 'pause'}
                    tone={isTurning ? 'success' : 'neutral'}
                    style={styles.badge}
                />
            </Card>
            <Card>
                <BeltDrawing />
                <AppText variant="secondary">
                    Push at a steady walking pace, forwards only, and count each time the mark passes. Stop with the two
                    marks lined up.
                </AppText>
            </Card>
        </>
    );
}

const styles = StyleSheet.create({
    badge: { alignSelf: 'center', marginBottom: SPACING.xs },
});
