import { useNavigation } from '@react-navigation/native';
import { useSiteForm } from '../../hooks/sites/useSiteForm';
import { ActionButton, Banner, FormField, Page, SaveBar, Section } from '../ui';
import AlertHoursField from './AlertHoursField';
import AlertSettings from './AlertSettings';
import BoundaryEditor from './BoundaryEditor';
import BoundaryPreview from './BoundaryPreview';

export default function SiteForm({ site }) {
  const navigation = useNavigation();
  const { form, drawing, problem, blockedBy, isDrawing, openEditor, closeEditor, deletion } =
    useSiteForm(site);

  if (isDrawing) return <BoundaryEditor drawing={drawing} siteId={site?.id} onClose={closeEditor} />;
  return (
    <Page
      scroll
      title={site ? 'Edit site' : 'New site'}
      onBack={navigation.goBack}
      footer={
        <>
          {blockedBy && (
            <Banner tone="bad" title={blockedBy} action={{ label: 'Draw', onPress: openEditor }} />
          )}
          <SaveBar form={form} />
        </>
      }
    >
      <FormField form={form} name="name" label="Name" autoCapitalize="words" />
      <Section bare title="Boundary">
        <BoundaryPreview
          boundary={drawing.boundary}
          problem={problem}
          invalid={Boolean(blockedBy)}
          onPress={openEditor}
        />
      </Section>
      <AlertSettings form={form} />
      <AlertHoursField form={form} />
      {site && (
        <ActionButton
          kind="destructive"
          icon="trash"
          label="Delete site"
          busy={deletion.busy}
          onPress={deletion.run}
        />
      )}
    </Page>
  );
}
