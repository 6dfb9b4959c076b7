import BackgroundPermissionScreen from '../../screens/train/BackgroundPermissionScreen.jsx';
import LiveOverviewScreen from '../../screens/train/LiveOverviewScreen.jsx';
import LiveSessionScreen from '../../screens/train/LiveSessionScreen.jsx';

// Without fullScreenGestureEnabled: false, iOS takes a swipe between sessions as Back.
const options = { animation: 'slide_from_bottom', fullScreenGestureEnabled: false };

export const liveRoutes = [
    { name: 'LiveSession', component: LiveSessionScreen, options, hidesLiveBar: true },
    { name: 'LiveOverview', component: LiveOverviewScreen, options, hidesLiveBar: true },
    { name: 'BackgroundPermission', component: BackgroundPermissionScreen, options, hidesLiveBar: true },
];
