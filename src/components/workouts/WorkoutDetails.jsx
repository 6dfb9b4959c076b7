import { Fragment } from 'react';

import AppText from '../ui/AppText.jsx';
import Badge from '../ui/Badge.jsx';
import RowCard from '../ui/RowCard.jsx';
import Screen from '../ui/Screen.jsx';
import StepRow from './StepRow.jsx';
import WorkoutOverviewCard from './WorkoutOverviewCard.jsx';

/** A dog's workout, for a member who may not edit it. */
export default function WorkoutDetails({ workout, dog }) {
    return (
        <Screen
            title={workout.name}
            subtitle={`For ${dog.name}`}
            headerRight={<Badge icon="eye-outline" tone="neutral" label="View only" />}
        >
            <WorkoutOverviewCard blocks={workout.blocks} speedCeilingMs={workout.speedCeilingMs} />
            {workout.blocks.map(({ repeatCount, steps }, blockIndex) => (
                <Fragment key={blockIndex}>
                    {repeatCount > 1 && <AppText variant="label">{`Repeat ${repeatCount} times`}</AppText>}
                    <RowCard>
                        {steps.map((step, indexInBlock) => (
                            <StepRow key={indexInBlock} step={step} />
                        ))}
                    </RowCard>
                </Fragment>
            ))}
        </Screen>
    );
}
