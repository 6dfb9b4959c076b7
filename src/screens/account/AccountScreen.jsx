import AccountCard from '../../components/account/AccountCard.jsx';
import DataExportRow from '../../components/account/DataExportRow.jsx';
import SignOutRow from '../../components/account/SignOutRow.jsx';
import SyncRow from '../../components/account/SyncRow.jsx';
import ThemeCard from '../../components/account/ThemeCard.jsx';
import UpdateBanner from '../../components/account/UpdateBanner.jsx';
import AppText from '../../components/ui/AppText.jsx';
import BrandMark from '../../components/ui/BrandMark.jsx';
import ListRow from '../../components/ui/ListRow.jsx';
import RowCard from '../../components/ui/RowCard.jsx';
import Screen from '../../components/ui/Screen.jsx';
import SectionHeader from '../../components/ui/SectionHeader.jsx';
import { useAdapters } from '../../context/AdaptersContext.jsx';
import { useFormatter } from '../../context/FormatterContext.jsx';
import { UNIT_NAMES } from '../../utils/units.js';

export default function AccountScreen({ navigation }) {
    const { appInfo } = useAdapters();
    const { unitsDistance, unitsWeight } = useFormatter();
    const unitsText = `${UNIT_NAMES[unitsDistance]} and ${UNIT_NAMES[unitsWeight].toLowerCase()}`;

    return (
        <Screen title="Account" isTab headerRight={<BrandMark />}>
            <UpdateBanner />
            <AccountCard />

            <SectionHeader title="Settings" />
            <RowCard>
                <ListRow
                    icon="options"
                    title="Units"
                    subtitle={unitsText}
                    onPress={() => navigation.navigate('Units')}
                />
                <ListRow
                    icon="bluetooth"
                    title="Treadmills"
                    subtitle="Sensors and roller sizes"
                    onPress={() => navigation.navigate('TreadmillList')}
                />
                <ListRow
                    icon="list"
                    title="Workouts"
                    subtitle="Guided sessions, step by step"
                    onPress={() => navigation.navigate('WorkoutList')}
                />
                <ListRow
                    icon="volume-high"
                    title="Cues"
                    subtitle="Voice and vibration"
                    onPress={() => navigation.navigate('CueSettings')}
                />
            </RowCard>
            <ThemeCard />

            <SectionHeader title="Your data" />
            <RowCard>
                <SyncRow />
                <DataExportRow />
            </RowCard>
            <RowCard>
                <SignOutRow />
                <ListRow
                    icon="trash"
                    tone="danger"
                    title="Delete account"
                    titleColor="danger"
                    onPress={() => navigation.navigate('DeleteAccount')}
                />
            </RowCard>

            <AppText variant="caption" align="center">
                Trotwell {appInfo.version}
            </AppText>
        </Screen>
    );
}
