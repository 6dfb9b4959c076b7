import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

/** Waits for the control with the accessible `name` and presses it. */
export async function press(name, role = 'button') {
    const control = await screen.findByRole(role, { name });
    // The handler's promise is not awaited: it can depend on a later step, such as answering a dialog.
    await act(async () => {
        fireEvent.press(control);
    });
}

/** Waits for the field with `label` and replaces its text. */
export async function typeText(label, text) {
    const field = await screen.findByLabelText(label);
    await act(async () => fireEvent.changeText(field, text));
}

export function waitForRoute(app, name) {
    return waitFor(() => expect(app.navigationRef.getCurrentRoute().name).toBe(name));
}

export function queryButton(name) {
    return screen.queryByRole('button', { name });
}

export function setOnline(app, isOnline) {
    return act(async () => app.adapters.network.setOnline(isOnline));
}
