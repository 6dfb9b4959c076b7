import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, DeviceEventEmitter, ScrollView, TextInput, View } from 'react-native';

import { OverlayProvider } from '../../context/OverlayContext.jsx';
import BottomSheet from './BottomSheet.jsx';

jest.mock('@expo/vector-icons/Ionicons', () => 'Ionicons');

function renderSheet({ onClose = () => {} } = {}) {
    render(
        <OverlayProvider>
            <View testID="navigator" />
            <BottomSheet title="Edit step" onClose={onClose}>
                <TextInput />
            </BottomSheet>
        </OverlayProvider>,
    );
}

const findViews = (hasProps) => screen.UNSAFE_root.findAll(({ type, props }) => type === 'View' && hasProps(props));

afterEach(() => jest.restoreAllMocks());

test('hides the screens from a screen reader', () => {
    renderSheet();

    expect(screen.queryByTestId('navigator')).toBeNull();
});

test('keeps a native view for each layer whose aria-hidden changes', () => {
    renderSheet();

    const layers = findViews((props) => 'aria-hidden' in props && !props.onClick);

    expect(layers.map(({ props }) => props.collapsable)).toEqual([false, false]);
});

test('closes on the escape gesture, which needs a native view', () => {
    const onClose = jest.fn();
    renderSheet({ onClose });
    const [escapeView] = findViews((props) => props.onAccessibilityEscape && props.collapsable === false);

    fireEvent(escapeView, 'accessibilityEscape');

    expect(onClose).toHaveBeenCalledTimes(1);
});

test('announces its title', () => {
    renderSheet();

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Edit step');
});

test('scrolls the focused input and its label into view when the keyboard opens', () => {
    const focusedInput = { measureLayout: (_contentView, onSuccess) => onSuccess(20, 248) };
    jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(focusedInput);
    renderSheet();

    act(() => DeviceEventEmitter.emit('keyboardDidShow', {}));

    expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 200 });
});
