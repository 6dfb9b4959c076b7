import CompetitionEditorScreen from '../../screens/competitions/CompetitionEditorScreen.jsx';
import CompetitionHandoffScreen from '../../screens/competitions/CompetitionHandoffScreen.jsx';
import CompetitionRunScreen from '../../screens/competitions/CompetitionRunScreen.jsx';
import CompetitionScreen from '../../screens/competitions/CompetitionScreen.jsx';
import ContinueCodeScreen from '../../screens/competitions/ContinueCodeScreen.jsx';
import ContinueLinkScreen from '../../screens/competitions/ContinueLinkScreen.jsx';
import EntrantEditorScreen from '../../screens/competitions/EntrantEditorScreen.jsx';
import EntrantImportScreen from '../../screens/competitions/EntrantImportScreen.jsx';
import EntrantListScreen from '../../screens/competitions/EntrantListScreen.jsx';
import EntrantRunsScreen from '../../screens/competitions/EntrantRunsScreen.jsx';
import LeaderboardScreen from '../../screens/competitions/LeaderboardScreen.jsx';

export const competitionRoutes = [
    { name: 'Competition', component: CompetitionScreen },
    { name: 'CompetitionEditor', component: CompetitionEditorScreen },
    { name: 'EntrantList', component: EntrantListScreen },
    { name: 'EntrantEditor', component: EntrantEditorScreen },
    { name: 'EntrantImport', component: EntrantImportScreen },
    { name: 'CompetitionRun', component: CompetitionRunScreen, hidesLiveBar: true },
    { name: 'Leaderboard', component: LeaderboardScreen },
    { name: 'EntrantRuns', component: EntrantRunsScreen },
    { name: 'CompetitionHandoff', component: CompetitionHandoffScreen },
    { name: 'ContinueCode', component: ContinueCodeScreen },
    { name: 'ContinueLink', component: ContinueLinkScreen, path: 'competitions/:competitionId/continue' },
];
