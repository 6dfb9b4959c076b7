/**
 * Records each export in `outputs` as `{ action, fileName, content, mimeType }`.
 * `failNext(error)` rejects the next export, and `cancelNextSave()` dismisses the next directory picker.
 */
export function createFakeFiles() {
    const outputs = [];
    let nextError = null;
    let isNextSaveCancelled = false;

    async function recordOutput(output) {
        const error = nextError;
        nextError = null;
        if (error) throw error;
        outputs.push(output);
    }

    function shareText(fileName, content, mimeType) {
        return recordOutput({ action: 'shareText', fileName, content, mimeType });
    }

    function createTextWriter(fileName) {
        const chunks = [];
        return {
            append: async (text) => void chunks.push(text),
            share: (mimeType) => shareText(fileName, chunks.join(''), mimeType),
        };
    }

    async function savePdf(fileName, html) {
        if (isNextSaveCancelled) {
            isNextSaveCancelled = false;
            return false;
        }
        await recordOutput({ action: 'savePdf', fileName, content: html });
        return true;
    }

    async function shareImage(fileName, viewRef) {
        if (!viewRef.current) throw new Error('shareImage requires viewRef to point at a mounted view');
        await recordOutput({ action: 'shareImage', fileName });
    }

    return {
        shareText,
        createTextWriter,
        savePdf,
        shareImage,
        sharePdf: (fileName, html) => recordOutput({ action: 'sharePdf', fileName, content: html }),
        shareMessage: (text) => recordOutput({ action: 'shareMessage', content: text }),
        outputs,
        failNext(error = new Error('No space left on device')) {
            nextError = error;
        },
        cancelNextSave() {
            isNextSaveCancelled = true;
        },
    };
}
