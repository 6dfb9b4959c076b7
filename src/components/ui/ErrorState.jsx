import EmptyState from './EmptyState.jsx';

export default function ErrorState({
    title = 'That didn’t load',
    message = 'The phone’s storage couldn’t be read. Nothing has been erased.',
    onRetry,
    children,
}) {
    return (
        <EmptyState
            icon="alert-circle-outline"
            tone="danger"
            title={title}
            message={message}
            actionLabel={onRetry && 'Try again'}
            actionIcon="refresh"
            onAction={onRetry}
        >
            {children}
        </EmptyState>
    );
}
