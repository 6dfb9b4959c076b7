import EventBoundary from '../../components/competitions/EventBoundary.jsx';
import EventMenu from '../../components/competitions/EventMenu.jsx';
import EventSummary from '../../components/competitions/EventSummary.jsx';
import ReadOnlyBanner from '../../components/competitions/ReadOnlyBanner.jsx';
import SyncBanner from '../../components/sync/SyncBanner.jsx';
import Button from '../../components/ui/Button.jsx';
import Card from '../../components/ui/Card.jsx';
import Screen from '../../components/ui/Screen.jsx';
import { useFormatter } from '../../context/FormatterContext.jsx';
import { describeSchedule } from '../../domain/competition/competitionText.js';

function getMainAction({ competition, entrants, isEditable }) {
    if (!isEditable) {
        return { label: 'See the results', icon: 'podium-outline', routeName: 'Leaderboard' };
    }
    if (entrants.length === 0) {
        return { label: 'Add entrants', icon: 'add', routeName: 'EntrantList' };
    }
    const label = competition.status === 'draft' ? 'Start the runs' : 'Continue the runs';
    return { label, icon: 'play', routeName: 'CompetitionRun' };
}

export default function CompetitionScreen({ navigation, route }) {
    const { competitionId } = route.params;
    const formatter = useFormatter();

    function renderEvent(event) {
        const { label, icon, routeName } = getMainAction(event);
        return (
            <Screen
                title={event.competition.name}
                subtitle={describeSchedule(event.competition, formatter)}
                footer={
                    <Button
                        label={label}
                        icon={icon}
                        onPress={() => navigation.navigate(routeName, { competitionId })}
                    />
                }
            >
                {event.isHolder ? <SyncBanner /> : <ReadOnlyBanner event={event} />}
                <Card isFeature>
                    <EventSummary event={event} />
                </Card>
                <EventMenu event={event} />
            </Screen>
        );
    }

    return (
        <EventBoundary competitionId={competitionId} title="Competition">
            {renderEvent}
        </EventBoundary>
    );
}
