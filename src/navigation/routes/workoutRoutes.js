import CueSettingsScreen from '../../screens/workouts/CueSettingsScreen.jsx';
import WorkoutEditorScreen from '../../screens/workouts/WorkoutEditorScreen.jsx';
import WorkoutListScreen from '../../screens/workouts/WorkoutListScreen.jsx';

export const workoutRoutes = [
    { name: 'WorkoutList', component: WorkoutListScreen },
    { name: 'WorkoutEditor', component: WorkoutEditorScreen },
    { name: 'CueSettings', component: CueSettingsScreen },
];
