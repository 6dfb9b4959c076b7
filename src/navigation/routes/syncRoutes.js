import SyncStatusScreen from '../../screens/account/SyncStatusScreen.jsx';

export const syncRoutes = [{ name: 'SyncStatus', component: SyncStatusScreen }];
