import { useAdapters } from '../../context/AdaptersContext.jsx';
import { useToast } from '../../context/ToastContext.jsx';
import { useAction } from '../../hooks/useAction.js';
import Button from '../ui/Button.jsx';
import ButtonRow from '../ui/ButtonRow.jsx';

/** `createPdf()` returns, or resolves to, `{ fileName, html }`. */
export default function PdfButtons({ createPdf, isDisabled = false }) {
    const { files } = useAdapters();
    const { showToast } = useToast();

    const [savePdf, isSaving] = useAction(
        async () => {
            const { fileName, html } = await createPdf();
            if (await files.savePdf(fileName, html)) {
                showToast({ message: 'PDF saved.', tone: 'success' });
            }
        },
        () => 'The PDF couldn’t be saved. Try another folder, or free up some space.',
    );

    const [sharePdf, isSharing] = useAction(
        async () => {
            const { fileName, html } = await createPdf();
            await files.sharePdf(fileName, html);
        },
        () => 'The PDF couldn’t be made. Free up some space and try again.',
    );

    return (
        <ButtonRow>
            <Button
                label="Save PDF"
                icon="download-outline"
                variant="secondary"
                isBusy={isSaving}
                isDisabled={isDisabled || isSharing}
                onPress={savePdf}
            />
            <Button
                label="Share PDF"
                icon="share-outline"
                isBusy={isSharing}
                isDisabled={isDisabled || isSaving}
                onPress={sharePdf}
            />
        </ButtonRow>
    );
}
