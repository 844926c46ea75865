import EmptyState from './EmptyState';
import Page from './Page';

/** For a link to a checklist that isn't here. */
export default function MissingChecklist() {
  return (
    <Page title="Checklist">
      <EmptyState
        icon="search"
        title="This checklist isn’t here"
        text="It may have been deleted. Go back to see the others."
      />
    </Page>
  );
}
