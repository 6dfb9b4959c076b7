import { isHiddenFromAccessibility } from '@testing-library/react-native';

// These native components announce their own role.
const IMPLICIT_ROLE_TYPES = ['TextInput', 'RCTSwitch', 'AndroidSwitch'];

const isHostElement = (element) => typeof element.type === 'string';
const getRole = ({ props }) => props.role ?? props.accessibilityRole;
const getLabel = ({ props }) => (props['aria-label'] ?? props.accessibilityLabel ?? '').trim();

// Pressable and the Touchable components give their host view an onClick handler.
function isControl({ type, props }) {
    return IMPLICIT_ROLE_TYPES.includes(type) || Boolean(props.onClick ?? props.onPress ?? props.onAccessibilityAction);
}

function getText(element) {
    return typeof element === 'string' ? element : element.children.map(getText).join(' ').trim();
}

/** VoiceOver treats an `accessible` view as one element, so it cannot reach a control inside it. */
function hasAccessibleAncestor({ parent }) {
    return (
        parent !== null &&
        ((isHostElement(parent) && parent.props.accessible === true) || hasAccessibleAncestor(parent))
    );
}

function listFaults(control) {
    const hasRole = IMPLICIT_ROLE_TYPES.includes(control.type) || Boolean(getRole(control));
    return [
        !hasRole && 'has no role',
        !getLabel(control) && 'has no label',
        /\b(undefined|null|NaN)\b/.test(getLabel(control)) && 'has a missing value in its label',
        hasAccessibleAncestor(control) && 'is inside another accessible element',
    ].filter(Boolean);
}

/** Returns the controls under `root` that a screen reader is offered. */
export function findControls(root) {
    return root.findAll(
        (element) => isHostElement(element) && isControl(element) && !isHiddenFromAccessibility(element),
    );
}

/** Returns one line for each fault of a control under `root`. */
export function findAccessibilityFaults(root) {
    return findControls(root).flatMap((control) =>
        listFaults(control).map((fault) => `${control.type} "${getLabel(control) || getText(control)}" ${fault}`),
    );
}
