import { useEffect, useState } from 'react';
import { useAdapters } from '../../context/AdaptersContext.jsx';
import { useAction } from '../../hooks/useAction.js';
import { encodeDogPhoto } from '../../services/dogs/dogPhoto.js';
import Banner from '../ui/Banner.jsx';
import BottomSheet from '../ui/BottomSheet.jsx';
import ListRow from '../ui/ListRow.jsx';
import LoadingState from '../ui/LoadingState.jsx';
import Overlay from '../ui/Overlay.jsx';
import RowList from '../ui/RowList.jsx';
import PhotoFrameEditor from './PhotoFrameEditor.jsx';

function CameraAccessBanner({ isBlocked }) {
    const { systemSettings } = useAdapters();

    return (
        <Banner
            icon="camera"
            title="Trotwell can’t use the camera"
            message={`Allow camera access ${isBlocked ? 'in Settings' : 'when you’re asked'}, or choose a photo you already have.`}
            actionLabel={isBlocked && 'Open settings'}
            onAction={() => systemSettings.open()}
        />
    );
}

/**
 * The photo flow, shown while mounted: choose a source, then frame the picture. `onChange` receives the base64 JPEG,
 * or null to remove the photo; the flow stays open if it rejects.
 */
export default function PhotoPicker({ hasPhoto, onChange, onClose }) {
    const { imagePicker } = useAdapters();
    const [{ status, image }, setPickResult] = useState({});

    useEffect(() => (image ? () => imagePicker.deleteImage(image.uri) : undefined), [image, imagePicker]);

    const [pickImage, isPicking] = useAction(
        async (launchPicker) => setPickResult(await launchPicker()),
        () => 'That photo couldn’t be opened. Try another one.',
    );

    const [applyPhoto, isSaving] = useAction(async (cropRect) => {
        await onChange(cropRect && (await encodeDogPhoto(imagePicker, image.uri, cropRect)));
        onClose();
    });

    if (image) {
        return (
            <Overlay title="Frame the photo" onDismiss={onClose}>
                <PhotoFrameEditor image={image} isSaving={isSaving} onConfirm={applyPhoto} onCancel={onClose} />
            </Overlay>
        );
    }

    return (
        <BottomSheet title="Profile photo" onClose={onClose}>
            {(status === 'denied' || status === 'blocked') && <CameraAccessBanner isBlocked={status === 'blocked'} />}
            {isPicking ? (
                <LoadingState message="Opening the photo…" />
            ) : (
                <RowList>
                    <ListRow icon="camera" title="Take a photo" onPress={() => pickImage(imagePicker.takePhoto)} />
                    <ListRow icon="images" title="Choose a photo" onPress={() => pickImage(imagePicker.choosePhoto)} />
                    {hasPhoto && (
                        <ListRow
                            icon="trash"
                            tone="danger"
                            title="Remove photo"
                            titleColor="danger"
                            trailing={null}
                            onPress={() => applyPhoto(null)}
                        />
                    )}
                </RowList>
            )}
        </BottomSheet>
    );
}
