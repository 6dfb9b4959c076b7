import { useState } from 'react';

import { CODE_LIFETIME_HOURS } from '../../../functions/shared/codes.js';
import { useServices } from '../../context/ServicesContext.jsx';
import { describeSharingError } from '../../domain/sharing/sharingErrors.js';
import { useAction } from '../../hooks/useAction.js';
import { useConfirmedAction } from '../../hooks/useConfirmedAction.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import Button from '../ui/Button.jsx';
import EmptyState from '../ui/EmptyState.jsx';
import ListRow from '../ui/ListRow.jsx';
import RowCard from '../ui/RowCard.jsx';
import Screen from '../ui/Screen.jsx';
import TextButton from '../ui/TextButton.jsx';
import CodeCard from './CodeCard.jsx';
import ConnectionBanner from './ConnectionBanner.jsx';

export default function HandoverOffer({ dog }) {
    const { sharing } = useServices();
    const isOnline = useIsOnline();
    const [handover, setHandover] = useState(null);

    const [loadCode, isLoading] = useAction(
        async () => setHandover(await sharing.createHandover(dog.id)),
        describeSharingError,
    );

    const [replaceCode, isReplacing] = useConfirmedAction(
        {
            icon: 'refresh',
            tone: 'warning',
            title: 'Replace this code?',
            message: 'It stops working at once, for anyone you’ve sent it to.',
            confirmLabel: 'Replace',
        },
        async () => {
            setHandover(await sharing.createHandover(dog.id, handover.code));
        },
        describeSharingError,
    );

    return (
        <Screen
            title="Hand over"
            subtitle={dog.name}
            footer={
                !handover && (
                    <Button
                        label="Get a code"
                        icon="key-outline"
                        isBusy={isLoading}
                        isDisabled={!isOnline}
                        onPress={loadCode}
                    />
                )
            }
        >
            <ConnectionBanner action="Getting a code" />
            {handover ? (
                <CodeCard
                    title="Handover code"
                    code={handover.code}
                    expiresAt={handover.expiresAt}
                    instructions={`To take over ${dog.name}’s profile, open Trotwell, go to Dogs, tap Claim a dog and enter this code:`}
                />
            ) : (
                <EmptyState
                    icon="swap-horizontal"
                    title={`A new owner for ${dog.name}`}
                    message={`You get a code that works once, for ${CODE_LIFETIME_HOURS} hours.`}
                />
            )}
            <RowCard>
                <ListRow
                    icon="key"
                    title="They enter the code"
                    subtitle="Whoever enters it first under Dogs, Claim a dog becomes the owner."
                />
                <ListRow
                    icon="paw"
                    tone="success"
                    title="The whole history moves"
                    subtitle="Members keep their access. Open invitations are cancelled."
                />
                <ListRow
                    icon="people"
                    tone="warning"
                    title="You stay on as co-owner"
                    subtitle="You can still record and edit, or leave."
                />
            </RowCard>
            {handover && (
                <TextButton
                    label="Replace this code"
                    icon="refresh"
                    isDisabled={!isOnline || isReplacing}
                    onPress={replaceCode}
                />
            )}
        </Screen>
    );
}
