import Banner from '../ui/Banner.jsx';
import Button from '../ui/Button.jsx';

/** The button of a `useCredentialsForm`, under the reason why its last request failed. */
export default function SubmitButton({ form, label, variant }) {
    return (
        <>
            {Boolean(form.requestError) && <Banner tone="danger" message={form.requestError} />}
            <Button
                label={form.requestError ? 'Try again' : label}
                variant={variant}
                isBusy={form.isSubmitting}
                onPress={form.submit}
            />
        </>
    );
}
