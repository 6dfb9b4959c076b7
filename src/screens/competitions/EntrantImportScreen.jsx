import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import EntryListPreview from '../../components/competitions/EntryListPreview.jsx';
import EventBoundary from '../../components/competitions/EventBoundary.jsx';
import ReadOnlyBanner from '../../components/competitions/ReadOnlyBanner.jsx';
import Input from '../../components/form/Input.jsx';
import Button from '../../components/ui/Button.jsx';
import ButtonRow from '../../components/ui/ButtonRow.jsx';
import Card from '../../components/ui/Card.jsx';
import Screen from '../../components/ui/Screen.jsx';
import TextButton from '../../components/ui/TextButton.jsx';
import { useAdapters } from '../../context/AdaptersContext.jsx';
import { useServices } from '../../context/ServicesContext.jsx';
import { parseEntrantList } from '../../domain/competition/parseEntrantList.js';
import { useAction } from '../../hooks/useAction.js';
import { useLeaveGuard } from '../../hooks/useLeaveGuard.js';
import { formatCount } from '../../utils/formatCount.js';

const MAX_SHOWN_ERROR_COUNT = 4;

function describeErrors(errors) {
    const hiddenCount = errors.length - MAX_SHOWN_ERROR_COUNT;
    const shownErrors = errors.slice(0, MAX_SHOWN_ERROR_COUNT);
    return (hiddenCount > 0 ? [...shownErrors, `And ${hiddenCount} more.`] : shownErrors).join('\n');
}

function EntrantImport({ event }) {
    const navigation = useNavigation();
    const { clipboard } = useAdapters();
    const { competitions } = useServices();
    const { competition, entrants } = event;
    const [text, setText] = useState('');
    // Null while the text is being edited; set by "Check the list".
    const [parsedList, setParsedList] = useState(null);
    const allowLeave = useLeaveGuard(text.trim() !== '');

    function changeText(nextText) {
        setText(nextText);
        setParsedList(null);
    }

    function checkList() {
        Keyboard.dismiss();
        // The entrants are captured, so that the preview does not list the new ones twice once they are saved.
        setParsedList({ ...parseEntrantList(text, entrants.length), existingEntrants: entrants });
    }

    const [pasteText] = useAction(async () => changeText([text, await clipboard.read()].filter(Boolean).join('\n')));
    const [addEntrants, isAdding] = useAction(async () => {
        await competitions.addEntrants(competition.id, parsedList.entries);
        allowLeave();
        navigation.goBack();
    });

    if (parsedList?.errors.length === 0) {
        const footer = (
            <ButtonRow>
                <Button label="Edit the list" variant="secondary" onPress={() => setParsedList(null)} />
                <Button
                    label={`Enter ${formatCount(parsedList.entries.length, 'dog')}`}
                    isBusy={isAdding}
                    onPress={addEntrants}
                />
            </ButtonRow>
        );
        return (
            <Screen title="Check the list" subtitle={competition.name} isScrollable={false} footer={footer}>
                <EntryListPreview parsedList={parsedList} existingEntrants={parsedList.existingEntrants} />
            </Screen>
        );
    }
    return (
        <Screen
            title="Paste a list"
            subtitle={competition.name}
            footer={<Button label="Check the list" onPress={checkList} />}
        >
            <ReadOnlyBanner event={event} />
            <Card>
                <Input
                    label="Entry list"
                    hint="One dog per line. A class can follow a comma, semicolon or tab, so rows from a spreadsheet work too."
                    placeholder={'Juno, Large\nPip, Small\nBruno'}
                    error={parsedList ? describeErrors(parsedList.errors) : undefined}
                    value={text}
                    onChangeText={changeText}
                    multiline
                    autoCapitalize="words"
                    autoCorrect={false}
                    inputStyle={styles.input}
                />
                <TextButton label="Paste from the clipboard" icon="clipboard-outline" onPress={pasteText} />
            </Card>
        </Screen>
    );
}

export default function EntrantImportScreen({ route }) {
    return (
        <EventBoundary competitionId={route.params.competitionId} title="Paste a list">
            {(event) => <EntrantImport event={event} />}
        </EventBoundary>
    );
}

const styles = StyleSheet.create({
    input: { minHeight: 220 },
});
