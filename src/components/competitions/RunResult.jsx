import { useState } from 'react';

import { useFormatter } from '../../context/FormatterContext.jsx';
import { useServices } from '../../context/ServicesContext.jsx';
import { createResultFormat } from '../../domain/competition/createResultFormat.js';
import { getStanding } from '../../domain/competition/ranking.js';
import { useAction } from '../../hooks/useAction.js';
import AppText from '../ui/AppText.jsx';
import Badge from '../ui/Badge.jsx';
import TextButton from '../ui/TextButton.jsx';
import LinkRow from './LinkRow.jsx';
import RankBadges from './RankBadges.jsx';
import RunDial from './RunDial.jsx';
import VoidRunDialog from './VoidRunDialog.jsx';

/** The result of `run`, and the rank that its entrant now holds. */
export default function RunResult({ event, run }) {
    const { competitions } = useServices();
    const formatter = useFormatter();
    const [isVoidDialogOpen, setIsVoidDialogOpen] = useState(false);
    const standing = getStanding(event, run.entrantId);
    const { entrant, bestRun } = standing;
    const resultFormat = createResultFormat(formatter, event, standing.runs);
    const isVoid = Boolean(run.voidReason);
    const [queueRerun] = useAction(() => competitions.enqueueEntrant(event.competition.id, entrant.id, 'front'));

    return (
        <RunDial
            name={entrant.displayName}
            value={resultFormat.formatValue(run)}
            caption={resultFormat.unit}
            progress={run.activeSec / event.competition.runSec}
            tone={isVoid ? 'neutral' : 'primary'}
        >
            {isVoid ? <Badge label="Voided" icon="ban" tone="danger" isLarge /> : <RankBadges standing={standing} />}
            {bestRun && bestRun !== run && (
                <AppText variant="secondary" align="center">
                    An earlier run counts: {resultFormat.formatWithUnit(bestRun)}
                </AppText>
            )}
            {event.isEditable && (
                <LinkRow>
                    {event.queue[0] !== entrant && (
                        <TextButton
                            label="Run again"
                            accessibilityLabel={`Run ${entrant.displayName} again`}
                            icon="refresh"
                            onPress={queueRerun}
                        />
                    )}
                    {!isVoid && (
                        <TextButton
                            label="Void this run"
                            icon="ban-outline"
                            onPress={() => setIsVoidDialogOpen(true)}
                        />
                    )}
                </LinkRow>
            )}
            {isVoidDialogOpen && (
                <VoidRunDialog run={run} entrant={entrant} onClose={() => setIsVoidDialogOpen(false)} />
            )}
        </RunDial>
    );
}
