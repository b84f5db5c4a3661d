import Banner from '../ui/Banner.js';

/** Shows why the last submit of a useSchemaForm form failed. */
export default function FormError({ form }) {
    if (!form.submitError) {
        return null;
    }
    return <Banner tone="danger" icon="alert-circle-outline" message={form.submitError} />;
}
