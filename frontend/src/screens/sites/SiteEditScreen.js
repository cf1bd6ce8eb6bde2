import { useState } from 'react';
import SiteForm from '../../components/sites/SiteForm';
import { BlankSlate, LoadFailure, LoadingCards, Page } from '../../components/ui';
import { useSites } from '../../context/OrgDataContext';

export default function SiteEditScreen({ navigation, route }) {
  const { siteId } = route.params ?? {};
  const { byId, phase, error, retry } = useSites();
  // The form starts from the site as it was opened, so that a live change never replaces what was typed.
  const [opened, setOpened] = useState();
  if (opened?.id !== siteId && byId.has(siteId)) setOpened(byId.get(siteId));

  if (!siteId) return <SiteForm />;
  if (opened?.id === siteId) return <SiteForm key={siteId} site={opened} />;
  return (
    <Page title="Edit site" onBack={navigation.goBack}>
      {phase === 'loading' && <LoadingCards count={3} />}
      {phase === 'failed' && <LoadFailure what="this site" error={error} onRetry={retry} />}
      {phase === 'ready' && (
        <BlankSlate icon="trash-outline" tone="quiet" title="This site has been deleted" />
      )}
    </Page>
  );
}
