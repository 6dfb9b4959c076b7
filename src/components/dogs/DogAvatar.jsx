import { useDogPhoto } from '../../hooks/useDogPhoto.js';
import { toJpegUri } from '../../services/dogs/dogPhoto.js';
import Avatar from '../ui/Avatar.jsx';

function StoredPhotoAvatar({ dog, size }) {
    const { jpeg } = useDogPhoto(dog);
    return <Avatar name={dog.name} imageUri={jpeg && toJpegUri(jpeg)} size={size} />;
}

/** The dog's photo, or its initial. A dog without a photo costs no storage read. */
export default function DogAvatar({ dog, size }) {
    return dog.photoPath ? <StoredPhotoAvatar dog={dog} size={size} /> : <Avatar name={dog.name} size={size} />;
}
