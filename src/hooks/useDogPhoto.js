import { PHOTO_ID } from '../services/dogs/dogPhoto.js';
import { useRecord } from './useRecord.js';

/** Returns `{ isLoading, jpeg }`. `jpeg` is base64, and null until the photo is on this phone. */
export function useDogPhoto(dog) {
    const { status, record } = useRecord('photo', PHOTO_ID, dog.id);
    return { isLoading: status === 'loading', jpeg: dog.photoPath && record ? record.jpeg : null };
}
