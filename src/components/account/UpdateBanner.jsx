import { useNavigation } from '@react-navigation/native';
import { useServices } from '../../context/ServicesContext.jsx';
import { useObservable } from '../../hooks/useObservable.js';
import Banner from '../ui/Banner.jsx';

/** Renders nothing unless an update is required. */
export default function UpdateBanner() {
    const navigation = useNavigation();
    const { isUpdateRequired } = useObservable(useServices().appConfig);

    if (!isUpdateRequired) {
        return null;
    }
    return (
        <Banner
            icon="arrow-up-circle"
            title="Trotwell needs an update"
            message="New sessions can start once it’s installed."
            actionLabel="See how to update"
            onAction={() => navigation.navigate('UpdateRequired')}
        />
    );
}
