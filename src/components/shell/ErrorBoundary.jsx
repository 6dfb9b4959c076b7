import { Component } from 'react';

/** Replaces `children` that threw while rendering with `renderFallback(reset)`. */
export default class ErrorBoundary extends Component {
    state = { hasError: false };

    static getDerivedStateFromError() {
        return { hasError: true };
    }

    componentDidCatch(error) {
        this.props.onError(error);
    }

    render() {
        const { children, renderFallback } = this.props;
        return this.state.hasError ? renderFallback(() => this.setState({ hasError: false })) : children;
    }
}
