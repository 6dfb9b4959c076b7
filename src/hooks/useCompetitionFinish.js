import { useNavigation } from '@react-navigation/native';

import { useDialog } from '../context/DialogContext.jsx';
import { useServices } from '../context/ServicesContext.jsx';
import { formatCount } from '../utils/formatCount.js';
import { useAction } from './useAction.js';

/** Returns `[finishCompetition, isBusy]`. It asks first, and then opens the final leaderboard. */
export function useCompetitionFinish({ competition, queue }) {
    const { competitions } = useServices();
    const { confirm } = useDialog();
    const navigation = useNavigation();

    return useAction(async () => {
        const warnings = [
            competitions.findRecordingId(competition.id) && 'The unfinished run is dropped.',
            queue.length > 0 && `The queue still has ${formatCount(queue.length, 'dog')}.`,
        ];
        const isConfirmed = await confirm({
            icon: 'flag-outline',
            title: 'Finish the competition?',
            message: [...warnings.filter(Boolean), 'The results become final. You can reopen it later.'].join(' '),
            confirmLabel: 'Finish',
        });
        if (isConfirmed) {
            await competitions.finishCompetition(competition.id);
            navigation.popTo('Competition', { competitionId: competition.id });
            navigation.navigate('Leaderboard', { competitionId: competition.id });
        }
    });
}
