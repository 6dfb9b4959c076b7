import ListRow from '../ui/ListRow.jsx';
import RowCard from '../ui/RowCard.jsx';
import SectionHeader from '../ui/SectionHeader.jsx';

export default function SyncExplainerCard() {
    return (
        <>
            <SectionHeader title="How it works" />
            <RowCard>
                <ListRow
                    icon="phone-portrait"
                    title="Saved here first"
                    subtitle="Record and edit without any signal."
                />
                <ListRow
                    icon="cloud-upload"
                    title="Uploads by itself"
                    subtitle="In order, while Trotwell is open and connected."
                />
                <ListRow
                    icon="people"
                    title="Shows up everywhere"
                    subtitle="On your other phones, and for the people you share a dog with."
                />
            </RowCard>
        </>
    );
}
