export const scenarios = [
    {
        name: 'auth',
        account: 'signed-out',
        async run({ capture, fill, press, waitForText }) {
            await fill('Email', 'you@example.com');
            await fill('Password', 'treadmillrun');
            await capture('auth-sign-up');
            await press('Sign in');
            await waitForText('Welcome back');
            await press('Sign in');
            await waitForText('Enter your password.');
            await capture('auth-sign-in-error');
            await press('Forgot your password?');
            await waitForText('Reset your password');
            await capture('auth-password-reset');
        },
    },
    {
        name: 'settings',
        async run({ capture, goBack, navigate, press, setOnline, waitForText }) {
            await press('Account');
            await capture('account', { height: 1160 });
            await press('Sign out');
            await capture('account-sign-out');
            await press('Cancel');
            await navigate('Units');
            await capture('account-units');
            await goBack();
            await navigate('UpdateRequired');
            await capture('account-update-required');
            await goBack();
            await setOnline(false);
            await navigate('DeleteAccount');
            await waitForText('You’re offline');
            await capture('account-delete-offline');
        },
    },
    {
        name: 'failures',
        account: 'empty',
        expectedError: /route\.params|Simulated read failure/,
        async run({ capture, evaluate, fill, goBack, navigate, password, press, waitForText }) {
            // The screen throws without its route parameters.
            await navigate('SessionSummary');
            await waitForText('This screen hit a problem');
            await capture('screen-error');
            await goBack();

            await evaluate(({ adapters }) => adapters.firebase.auth.signOut());
            await waitForText('Your sign-in has expired');
            await capture('auth-expired');

            await evaluate(({ adapters }) => {
                adapters.storage.getItem = () => Promise.reject(new Error('Simulated read failure'));
            });
            await fill('Password', password);
            await press('Sign in');
            await waitForText('Trotwell couldn’t open your data');
            await capture('launch-error');

            await evaluate(({ adapters }) => {
                adapters.storage.getItem = () => new Promise(() => {});
            });
            await press('Try again');
            await waitForText('Opening Trotwell…');
            await capture('launch-loading');
        },
    },
    {
        name: 'large-text',
        account: 'unverified',
        width: 320,
        height: 640,
        textScale: 2,
        async run({ capture, press }) {
            await press('Account');
            await capture('account-unverified-large-text', { height: 900 });
        },
    },
];
