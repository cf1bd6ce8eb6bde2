import { useState } from 'react';
import SiteForm from '../../components/sites/SiteForm';
import { Gone, Page } from '../../components/ui';
import { useSites } from '../../context/OrgDataContext';

/** A site is opened only from its card, so there is nothing left to load. */
export default function SiteEditScreen({ navigation, route }) {
  const { siteId } = route.params ?? {};
  const live = useSites(({ byId }) => byId.get(siteId));
  // The form starts from the site as it was opened, so that a live change never replaces what was typed.
  const [opened, setOpened] = useState();
  if (live && opened?.id !== siteId) setOpened(live);

  if (!siteId) return <SiteForm />;
  if (opened?.id === siteId) return <SiteForm key={siteId} site={opened} />;
  return (
    <Page title="Edit site" onBack={navigation.goBack}>
      <Gone icon="shapes" title="This site has been deleted" onBack={navigation.goBack} />
    </Page>
  );
}
