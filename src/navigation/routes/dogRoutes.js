import DogEditorScreen from '../../screens/dogs/DogEditorScreen.jsx';
import WeightEditorScreen from '../../screens/dogs/WeightEditorScreen.jsx';

export const dogRoutes = [
    { name: 'DogEditor', component: DogEditorScreen },
    { name: 'WeightEditor', component: WeightEditorScreen },
];
