import HistoryScreen from '../../screens/train/HistoryScreen.jsx';
import ProgressScreen from '../../screens/train/ProgressScreen.jsx';
import SessionCorrectionScreen from '../../screens/train/SessionCorrectionScreen.jsx';
import SessionSummaryScreen from '../../screens/train/SessionSummaryScreen.jsx';
import WeeklyGoalScreen from '../../screens/train/WeeklyGoalScreen.jsx';

// iOS would otherwise take a sideways drag on a chart as the Back gesture.
const CHART_SCREEN_OPTIONS = { fullScreenGestureEnabled: false };

export const reviewRoutes = [
    { name: 'SessionSummary', component: SessionSummaryScreen, options: CHART_SCREEN_OPTIONS },
    { name: 'SessionCorrection', component: SessionCorrectionScreen, options: CHART_SCREEN_OPTIONS },
    { name: 'History', component: HistoryScreen },
    { name: 'Progress', component: ProgressScreen, options: CHART_SCREEN_OPTIONS },
    { name: 'WeeklyGoal', component: WeeklyGoalScreen },
];
