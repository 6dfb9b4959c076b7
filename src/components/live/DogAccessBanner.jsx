import { useRecordableDogs } from '../../hooks/useRecordableDogs.js';
import Banner from '../ui/Banner.jsx';

/** Shown when a session's dog was deleted, or the user's access to it ended, after the session began. */
export default function DogAccessBanner({ dog }) {
    if (useRecordableDogs().some(({ id }) => id === dog.id)) {
        return null;
    }
    return (
        <Banner
            icon="paw"
            title={`You can no longer record for ${dog.name}`}
            message="The profile was deleted or your access changed. You can save this session to another dog when you finish."
        />
    );
}
