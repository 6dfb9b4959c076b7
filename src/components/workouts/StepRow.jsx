import { useFormatter } from '../../context/FormatterContext.jsx';
import { describeStep } from '../../domain/workout/describeWorkout.js';
import ListRow from '../ui/ListRow.jsx';
import StepIcon from './StepIcon.jsx';

export default function StepRow({ step, onPress }) {
    const formatter = useFormatter();
    return <ListRow leading={<StepIcon gait={step.gait} />} title={describeStep(step, formatter)} onPress={onPress} />;
}
