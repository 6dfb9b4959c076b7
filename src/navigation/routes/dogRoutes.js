import DogEditorScreen from '../../screens/dogs/DogEditorScreen.jsx';
import DogProfileScreen from '../../screens/dogs/DogProfileScreen.jsx';
import DogReportScreen from '../../screens/dogs/DogReportScreen.jsx';
import WeightEditorScreen from '../../screens/dogs/WeightEditorScreen.jsx';
import WeightListScreen from '../../screens/dogs/WeightListScreen.jsx';

// A sideways drag on the weight chart must not be taken as iOS's full-screen Back gesture.
const EDGE_BACK_GESTURE_OPTIONS = { fullScreenGestureEnabled: false };

export const dogRoutes = [
    { name: 'DogProfile', component: DogProfileScreen, options: EDGE_BACK_GESTURE_OPTIONS },
    { name: 'DogEditor', component: DogEditorScreen },
    { name: 'DogReport', component: DogReportScreen },
    { name: 'WeightList', component: WeightListScreen },
    { name: 'WeightEditor', component: WeightEditorScreen },
];
