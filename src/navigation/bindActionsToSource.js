const CLOSING_ACTION_TYPES = ['GO_BACK', 'REPLACE', 'POP_TO_TOP'];

/**
 * Overrides the stack router so that a screen's closing action applies to that screen, and is ignored once it has
 * closed. By default it applies to the top screen, which after a slow request can be any other, including the tabs.
 */
export function bindActionsToSource(router) {
    return {
        getStateForAction(state, action, options) {
            if (!action.source || !CLOSING_ACTION_TYPES.includes(action.type)) {
                return router.getStateForAction(state, action, options);
            }
            const isSourceOpen = state.routes.some((route) => route.key === action.source);
            return isSourceOpen ? router.getStateForAction(state, { ...action, target: state.key }, options) : state;
        },
    };
}
