import { useNavigation } from '@react-navigation/native';

import { describeFormat } from '../../domain/competition/competitionText.js';
import IconButton from '../ui/IconButton.jsx';
import Screen from '../ui/Screen.jsx';
import ReadOnlyBanner from './ReadOnlyBanner.jsx';

/** The screen frame that every stage of a run shares. */
export default function RunFrame({ event, runNumber, footer, children }) {
    const navigation = useNavigation();
    const { competition, runs, queue } = event;
    const runCount = Math.max(runNumber, runs.length + queue.length);
    const formatText = describeFormat(competition);

    return (
        <Screen
            title={competition.name}
            subtitle={runNumber > 0 ? `Run ${runNumber} of ${runCount} · ${formatText}` : formatText}
            hasBackdrop
            headerRight={
                <IconButton
                    icon="podium-outline"
                    label="Leaderboard"
                    onPress={() => navigation.navigate('Leaderboard', { competitionId: competition.id })}
                />
            }
            footer={footer}
        >
            <ReadOnlyBanner event={event} />
            {children}
        </Screen>
    );
}
