import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import EntrantActionSheet from '../../components/competitions/EntrantActionSheet.jsx';
import EntrantRow, { getEntrantRowHeight } from '../../components/competitions/EntrantRow.jsx';
import EventBoundary from '../../components/competitions/EventBoundary.jsx';
import ReadOnlyBanner from '../../components/competitions/ReadOnlyBanner.jsx';
import ReorderableList from '../../components/competitions/ReorderableList.jsx';
import Button from '../../components/ui/Button.jsx';
import ButtonRow from '../../components/ui/ButtonRow.jsx';
import EmptyState from '../../components/ui/EmptyState.jsx';
import Screen from '../../components/ui/Screen.jsx';
import SegmentedControl from '../../components/ui/SegmentedControl.jsx';
import { SPACING } from '../../constants/theme.js';
import { useServices } from '../../context/ServicesContext.jsx';
import { describeEntrant } from '../../domain/competition/competitionText.js';
import { listUnqueuedEntrants } from '../../domain/competition/queue.js';
import { groupRunsByEntrant } from '../../domain/competition/runs.js';
import { useAction } from '../../hooks/useAction.js';

function EntrantList({ event }) {
    const navigation = useNavigation();
    const { competitions } = useServices();
    const { fontScale } = useWindowDimensions();
    const { competition, entrants, runs, queue, isEditable } = event;
    const [chosenTab, setChosenTab] = useState('queue');
    const [selectedId, setSelectedId] = useState(null);
    const [moveEntrant] = useAction((entrant, toIndex) =>
        competitions.moveEntrant(competition.id, entrant.id, toIndex),
    );

    const unqueuedEntrants = listUnqueuedEntrants(event);
    const hasTabs = queue.length > 0 && unqueuedEntrants.length > 0;
    const isQueueShown = hasTabs ? chosenTab === 'queue' : queue.length > 0;
    const isReorderable = isEditable && isQueueShown && queue.length > 1;
    const selectedEntrant = isEditable && entrants.find((entrant) => entrant.id === selectedId);
    const runsByEntrantId = groupRunsByEntrant(runs);
    const openScreen = (name, params) => navigation.navigate(name, { competitionId: competition.id, ...params });

    const renderRow = (entrant, index, isDragged) => (
        <EntrantRow
            entrant={entrant}
            position={isQueueShown && index + 1}
            detail={describeEntrant(entrant, runsByEntrantId.get(entrant.id)?.length)}
            hasHandle={isReorderable}
            isDragged={isDragged}
            onPress={() =>
                isEditable ? setSelectedId(entrant.id) : openScreen('EntrantRuns', { entrantId: entrant.id })
            }
        />
    );
    const footer = (
        <ButtonRow>
            <Button
                label="Paste list"
                icon="clipboard-outline"
                variant="secondary"
                onPress={() => openScreen('EntrantImport')}
            />
            <Button label="Add dog" icon="add" onPress={() => openScreen('EntrantEditor')} />
        </ButtonRow>
    );

    return (
        <Screen
            title="Entrants"
            subtitle={competition.name}
            isScrollable={entrants.length === 0}
            footer={isEditable && footer}
        >
            {entrants.length === 0 ? (
                <EmptyState
                    icon="list-outline"
                    title="No dogs entered yet"
                    message={
                        isEditable
                            ? 'Add them one by one or paste your entry list. Competitors don’t need the app.'
                            : 'They appear here when the organizer adds them.'
                    }
                />
            ) : (
                <>
                    <View style={styles.header}>
                        <ReadOnlyBanner event={event} />
                        {hasTabs && (
                            <SegmentedControl
                                label="Entrants shown"
                                options={[
                                    { value: 'queue', label: `To run (${queue.length})` },
                                    { value: 'unqueued', label: `Done (${unqueuedEntrants.length})` },
                                ]}
                                value={chosenTab}
                                onChange={setChosenTab}
                            />
                        )}
                    </View>
                    <ReorderableList
                        key={String(isQueueShown)}
                        items={isQueueShown ? queue : unqueuedEntrants}
                        rowHeight={getEntrantRowHeight(fontScale)}
                        renderRow={renderRow}
                        onMove={isReorderable ? moveEntrant : undefined}
                    />
                </>
            )}
            {selectedEntrant && (
                <EntrantActionSheet event={event} entrant={selectedEntrant} onClose={() => setSelectedId(null)} />
            )}
        </Screen>
    );
}

export default function EntrantListScreen({ route }) {
    return (
        <EventBoundary competitionId={route.params.competitionId} title="Entrants">
            {(event) => <EntrantList event={event} />}
        </EventBoundary>
    );
}

const styles = StyleSheet.create({
    header: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: SPACING.md },
});
