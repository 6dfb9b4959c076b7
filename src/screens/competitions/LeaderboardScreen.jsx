import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useWindowDimensions } from 'react-native';

import CardList from '../../components/competitions/CardList.jsx';
import EventBoundary from '../../components/competitions/EventBoundary.jsx';
import Podium, { fitsPodium } from '../../components/competitions/Podium.jsx';
import ReadOnlyBanner from '../../components/competitions/ReadOnlyBanner.jsx';
import StandingRow from '../../components/competitions/StandingRow.jsx';
import PdfButtons from '../../components/export/PdfButtons.jsx';
import BrandMark from '../../components/ui/BrandMark.jsx';
import ChipGroup from '../../components/ui/ChipGroup.jsx';
import EmptyState from '../../components/ui/EmptyState.jsx';
import ListRow from '../../components/ui/ListRow.jsx';
import Screen from '../../components/ui/Screen.jsx';
import TextButton from '../../components/ui/TextButton.jsx';
import { useAdapters } from '../../context/AdaptersContext.jsx';
import { useFormatter } from '../../context/FormatterContext.jsx';
import { describeMissingResult } from '../../domain/competition/competitionText.js';
import { createResultFormat } from '../../domain/competition/createResultFormat.js';
import { listClassNames } from '../../domain/competition/entrants.js';
import { PODIUM_SIZE, rankClass } from '../../domain/competition/ranking.js';
import { createLeaderboardPdf } from '../../services/competitions/createLeaderboardPdf.js';

function Leaderboard({ event }) {
    const navigation = useNavigation();
    const { clock } = useAdapters();
    const formatter = useFormatter();
    const [className, setClassName] = useState(null);
    const { competition } = event;
    const competitionId = competition.id;
    const classOptions = listClassNames(event.entrants).map((name) => ({ value: name, label: name }));
    const { ranked, unranked } = className ? rankClass(event, className) : event.ranking;
    const resultFormat = createResultFormat(formatter, event);
    const dimensions = useWindowDimensions();
    const hasPodium = ranked.length > 0 && fitsPodium(ranked, resultFormat, dimensions);
    const openRuns = (entrant) => navigation.navigate('EntrantRuns', { competitionId, entrantId: entrant.id });

    const header = (
        <>
            <ReadOnlyBanner event={event} />
            {classOptions.length > 0 && (
                <ChipGroup
                    label="Class"
                    options={[{ value: null, label: 'Overall' }, ...classOptions]}
                    value={className}
                    onChange={setClassName}
                    isScrollable
                />
            )}
            {hasPodium && <Podium ranked={ranked} resultFormat={resultFormat} onSelect={openRuns} />}
            {ranked.length === 0 && (
                <EmptyState icon="podium-outline" title="No results yet" message="The podium fills as the dogs run." />
            )}
        </>
    );
    const rankedGroup = {
        items: hasPodium ? ranked.slice(PODIUM_SIZE) : ranked,
        renderRow: (standing) => (
            <StandingRow standing={standing} resultFormat={resultFormat} onPress={() => openRuns(standing.entrant)} />
        ),
    };
    const unrankedGroup = {
        title: 'Without a result',
        items: unranked,
        renderRow: (standing) => (
            <ListRow
                title={standing.entrant.displayName}
                subtitle={describeMissingResult(standing)}
                onPress={standing.runs.length > 0 ? () => openRuns(standing.entrant) : undefined}
            />
        ),
    };
    const handoffButton = (
        <TextButton
            label="Continue on another phone"
            onPress={() => navigation.navigate('CompetitionHandoff', { competitionId })}
        />
    );

    return (
        <Screen
            title={competition.name}
            subtitle={`${formatter.formatShortDate(competition.date)} · ${competition.status === 'done' ? 'final results' : 'best of each dog'}`}
            headerRight={<BrandMark />}
            isScrollable={false}
            footer={
                <PdfButtons
                    createPdf={() => createLeaderboardPdf({ event, formatter, nowMillis: clock.now() })}
                    isDisabled={event.ranking.ranked.length === 0}
                />
            }
        >
            <CardList
                header={header}
                groups={[rankedGroup, unrankedGroup]}
                footer={event.isEditable ? handoffButton : null}
            />
        </Screen>
    );
}

export default function LeaderboardScreen({ route }) {
    return (
        <EventBoundary competitionId={route.params.competitionId} title="Leaderboard">
            {(event) => <Leaderboard event={event} />}
        </EventBoundary>
    );
}
