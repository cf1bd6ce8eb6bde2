import { useState } from 'react';
import SiteForm from '../../components/sites/SiteForm';
import { BlankSlate, LoadFailure, LoadingCards, Page } from '../../components/ui';
import { useSites } from '../../context/OrgDataContext';

export default function SiteEditScreen({ navigation, route }) {
  const { siteId } = route.params ?? {};
  const { byId, phase, syncing, offline, error, retry } = useSites();
  // The form starts from the site as it was opened, so that a live change never replaces what was typed.
  const [opened, setOpened] = useState();
  if (opened?.id !== siteId && byId.has(siteId)) setOpened(byId.get(siteId));

  if (!siteId) return <SiteForm />;
  if (opened?.id === siteId) return <SiteForm key={siteId} site={opened} />;

  function absence() {
    if (phase === 'failed' || offline) return <LoadFailure what="this site" error={error} onRetry={retry} />;
    if (phase === 'loading' || syncing) return <LoadingCards count={3} />;
    return <BlankSlate icon="trash-outline" tone="quiet" title="This site has been deleted" />;
  }
  return (
    <Page title="Edit site" onBack={navigation.goBack}>
      {absence()}
    </Page>
  );
}
