import BeltCalibrationScreen from '../../screens/treadmills/BeltCalibrationScreen.jsx';
import SensorPairingScreen from '../../screens/treadmills/SensorPairingScreen.jsx';
import TreadmillEditorScreen from '../../screens/treadmills/TreadmillEditorScreen.jsx';
import TreadmillListScreen from '../../screens/treadmills/TreadmillListScreen.jsx';

export const treadmillRoutes = [
    { name: 'TreadmillList', component: TreadmillListScreen },
    { name: 'TreadmillEditor', component: TreadmillEditorScreen },
    { name: 'SensorPairing', component: SensorPairingScreen },
    { name: 'BeltCalibration', component: BeltCalibrationScreen },
];
