import { useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { useServices } from '../../context/ServicesContext.jsx';
import { useTheme } from '../../context/ThemeContext.jsx';
import { useAction } from '../../hooks/useAction.js';
import { formatCount } from '../../utils/formatCount.js';
import ListRow from '../ui/ListRow.jsx';

export default function DataExportRow() {
    const { account } = useServices();
    const { colors } = useTheme();
    const [recordCount, setRecordCount] = useState(0);
    const [exportData, isExporting] = useAction(async () => {
        setRecordCount(0);
        await account.exportData(setRecordCount);
    });

    return (
        <ListRow
            icon="download"
            title="Download my data"
            subtitle={
                isExporting
                    ? `Collecting… ${formatCount(recordCount, 'record')} so far`
                    : 'Everything we hold, in one file'
            }
            trailing={isExporting ? <ActivityIndicator color={colors.link} aria-hidden /> : undefined}
            aria-busy={isExporting}
            onPress={exportData}
        />
    );
}
