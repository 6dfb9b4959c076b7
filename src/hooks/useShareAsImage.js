import { useRef } from 'react';
import { useAdapters } from '../context/AdaptersContext.jsx';
import { createFileName } from '../services/export/fileName.js';
import { toCalendarDate } from '../utils/calendarDate.js';
import { useAction } from './useAction.js';

/** `shareImage` captures the view that holds `viewRef`. `title` and `kind` name the file. */
export function useShareAsImage({ title, kind }) {
    const { clock, files } = useAdapters();
    const viewRef = useRef(null);

    const [shareImage, isSharing] = useAction(
        () => {
            const date = toCalendarDate(clock.now());
            return files.shareImage(createFileName({ title, kind, date, extension: 'png' }), viewRef);
        },
        () => 'The image couldn’t be made. Please try again.',
    );

    return { viewRef, shareImage, isSharing };
}
