import { StyleSheet, View } from 'react-native';

import { formatCode } from '../../../functions/shared/codes.js';
import { RADIUS, SPACING } from '../../constants/theme.js';
import { useAdapters } from '../../context/AdaptersContext.jsx';
import { useFormatter } from '../../context/FormatterContext.jsx';
import { useToast } from '../../context/ToastContext.jsx';
import { useAction } from '../../hooks/useAction.js';
import { useThemedStyles } from '../../hooks/useThemedStyles.js';
import AppText from '../ui/AppText.jsx';
import Button from '../ui/Button.jsx';
import ButtonRow from '../ui/ButtonRow.jsx';
import Card from '../ui/Card.jsx';

/** A single-use code with its expiry, Copy and Share. The shared text is `instructions` followed by the code. */
export default function CodeCard({ title, code, expiresAt, instructions }) {
    const { clipboard, clock, files } = useAdapters();
    const formatter = useFormatter();
    const { showToast } = useToast();
    const styles = useThemedStyles(createStyles);
    const formattedCode = formatCode(code);
    const expiry = `Works once, until ${formatter.formatLongDate(expiresAt, clock.now())}, ${formatter.formatTime(expiresAt)}`;

    const [copyCode] = useAction(async () => {
        await clipboard.copy(formattedCode);
        showToast({ message: 'Code copied.', tone: 'success' });
    });
    const [shareCode] = useAction(() => files.shareMessage(`${instructions}\n\n${formattedCode}\n\n${expiry}.`));

    return (
        <Card isFeature style={styles.card}>
            <AppText variant="heading" role="heading" align="center">
                {title}
            </AppText>
            <View style={styles.codeBox}>
                <AppText
                    variant="display"
                    align="center"
                    aria-label={`Code ${[...code].join(' ')}`}
                    maxFontSizeMultiplier={1.1}
                    numberOfLines={1}
                    adjustsFontSizeToFit
                    selectable
                    style={styles.code}
                >
                    {formattedCode}
                </AppText>
            </View>
            <AppText variant="secondary" align="center">
                {expiry}
            </AppText>
            <ButtonRow>
                <Button
                    label="Copy"
                    accessibilityLabel="Copy code"
                    icon="copy-outline"
                    variant="secondary"
                    onPress={copyCode}
                />
                <Button label="Share" accessibilityLabel="Share code" icon="share-outline" onPress={shareCode} />
            </ButtonRow>
        </Card>
    );
}

const createStyles = ({ tones }) =>
    StyleSheet.create({
        card: { gap: SPACING.md },
        codeBox: { paddingVertical: SPACING.xl, borderRadius: RADIUS.card, backgroundColor: tones.primary.tint },
        code: { fontSize: 36, lineHeight: 44, letterSpacing: 3 },
    });
