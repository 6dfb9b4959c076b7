import { useState } from 'react';
import { useServices } from '../../context/ServicesContext.jsx';
import { useRecordableDogs } from '../../hooks/useRecordableDogs.js';
import { useStartSession } from '../../hooks/useStartSession.js';
import DogPicker from '../dogs/DogPicker.jsx';
import TreadmillPicker from '../treadmills/TreadmillPicker.jsx';

/** Asks for a dog that is not recording yet and then for a treadmill, and starts their session. */
export default function AddSessionSheets({ isOpen, onClose }) {
    const { recording } = useServices();
    const dogs = useRecordableDogs();
    const startSession = useStartSession();
    const [dog, setDog] = useState(null);

    if (isOpen) {
        const liveDogIds = recording
            .getSnapshot()
            .sessionIds.map((id) => recording.getRecording(id).getSnapshot().dog.id);
        const freeDogs = dogs.filter(({ id }) => !liveDogIds.includes(id));
        return <DogPicker title="Who is next?" dogs={freeDogs} onSelect={setDog} onClose={onClose} />;
    }
    return (
        dog && (
            <TreadmillPicker onSelect={(treadmill) => startSession({ dog, treadmill })} onClose={() => setDog(null)} />
        )
    );
}
