import ClaimDogScreen from '../../screens/dogs/ClaimDogScreen.jsx';
import HandoverScreen from '../../screens/dogs/HandoverScreen.jsx';
import ShareEditorScreen from '../../screens/dogs/ShareEditorScreen.jsx';
import SharingScreen from '../../screens/dogs/SharingScreen.jsx';

export const sharingRoutes = [
    { name: 'Sharing', component: SharingScreen },
    { name: 'ShareEditor', component: ShareEditorScreen },
    { name: 'Handover', component: HandoverScreen },
    { name: 'ClaimDog', component: ClaimDogScreen },
];
