import AccountScreen from '../screens/account/AccountScreen.jsx';
import CompetitionListScreen from '../screens/competitions/CompetitionListScreen.jsx';
import DogListScreen from '../screens/dogs/DogListScreen.jsx';
import TrainScreen from '../screens/train/TrainScreen.jsx';

/** `icon` is the filled Ionicon; an idle tab shows its outline form. */
export const tabRoutes = [
    { name: 'Train', icon: 'speedometer', component: TrainScreen },
    { name: 'Dogs', icon: 'paw', component: DogListScreen, path: 'dogs' },
    { name: 'Competitions', icon: 'trophy', component: CompetitionListScreen },
    { name: 'Account', icon: 'person-circle', component: AccountScreen },
];
