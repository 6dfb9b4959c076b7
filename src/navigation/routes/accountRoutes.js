import DeleteAccountScreen from '../../screens/account/DeleteAccountScreen.jsx';
import UnitsScreen from '../../screens/account/UnitsScreen.jsx';
import UpdateRequiredScreen from '../../screens/account/UpdateRequiredScreen.jsx';

export const accountRoutes = [
    { name: 'Units', component: UnitsScreen },
    { name: 'DeleteAccount', component: DeleteAccountScreen },
    { name: 'UpdateRequired', component: UpdateRequiredScreen },
];
