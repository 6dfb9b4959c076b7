import Banner from '../../components/ui/Banner.jsx';
import Button from '../../components/ui/Button.jsx';
import ListRow from '../../components/ui/ListRow.jsx';
import RowCard from '../../components/ui/RowCard.jsx';
import Screen from '../../components/ui/Screen.jsx';
import SectionHeader from '../../components/ui/SectionHeader.jsx';
import SwitchRow from '../../components/ui/SwitchRow.jsx';
import { useServices } from '../../context/ServicesContext.jsx';
import { useAction } from '../../hooks/useAction.js';
import { usePreferences } from '../../hooks/usePreferences.js';

export default function CueSettingsScreen() {
    const { cues } = useServices();
    const { preferences, updatePreferences } = usePreferences();
    const [savePreferences] = useAction(updatePreferences);
    const { areVoiceCuesOff, areHapticCuesOff } = preferences;

    return (
        <Screen title="Cues" subtitle="For when both hands are on the dog">
            <RowCard>
                <SwitchRow
                    icon="volume-high"
                    title="Voice"
                    subtitle="Names the dog when several are running"
                    value={!areVoiceCuesOff}
                    onChange={(isOn) => savePreferences({ areVoiceCuesOff: !isOn })}
                />
                <SwitchRow
                    icon="pulse"
                    title="Vibration"
                    value={!areHapticCuesOff}
                    onChange={(isOn) => savePreferences({ areHapticCuesOff: !isOn })}
                />
            </RowCard>
            <Button
                label="Play a sample"
                icon="play"
                variant="secondary"
                isDisabled={Boolean(areVoiceCuesOff && areHapticCuesOff)}
                onPress={cues.playSampleCue}
            />

            <SectionHeader title="You get a cue when" />
            <RowCard>
                <ListRow icon="swap-horizontal" tone="success" title="A workout step changes" />
                <ListRow icon="speedometer" tone="warning" title="The dog passes the speed ceiling" />
                <ListRow icon="bluetooth" tone="danger" title="The sensor is lost" />
                <ListRow icon="flag" title="A competition run ends" />
            </RowCard>
            <Banner
                icon="information-circle"
                tone="primary"
                message="Keep Trotwell on screen to be sure of every cue. An iPhone doesn’t speak in silent mode."
            />
        </Screen>
    );
}
