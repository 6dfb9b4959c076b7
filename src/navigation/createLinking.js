import { findFocusedRoute, getStateFromPath } from '@react-navigation/native';
import { stackRoutes } from './stackRoutes.js';
import { tabRoutes } from './tabRoutes.js';

const getPathsByName = (routes) =>
    Object.fromEntries(routes.filter((route) => route.path).map((route) => [route.name, route.path]));

const tabPaths = getPathsByName(tabRoutes);
const stackPaths = getPathsByName(stackRoutes);

/** By default any route name is accepted as a path, which would open screens without the parameters that they need. */
function getDeclaredState(path, options) {
    const state = getStateFromPath(path, options);
    const routeName = state && findFocusedRoute(state).name;
    return routeName in tabPaths || routeName in stackPaths ? state : undefined;
}

export function createLinking({ links, incomingLinks }) {
    return {
        prefixes: ['trotwell://', links.createUrl('')],
        config: { initialRouteName: 'Tabs', screens: { Tabs: { screens: tabPaths }, ...stackPaths } },
        getInitialURL: incomingLinks.takePendingUrl,
        subscribe: incomingLinks.subscribe,
        getStateFromPath: getDeclaredState,
    };
}
