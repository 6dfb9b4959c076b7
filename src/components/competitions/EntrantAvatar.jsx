import { useDog } from '../../hooks/useDog.js';
import DogAvatar from '../dogs/DogAvatar.jsx';
import Avatar from '../ui/Avatar.jsx';

/** The linked dog's picture when this account can see that dog, else the entrant's initial. */
export default function EntrantAvatar({ entrant, size }) {
    const dog = useDog(entrant.dogId);
    return dog ? <DogAvatar dog={dog} size={size} /> : <Avatar name={entrant.name} size={size} />;
}
