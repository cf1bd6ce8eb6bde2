import { useNavigation } from '@react-navigation/native';
import { useHasRole, useMember } from '../../context/SessionContext';
import { ActionButton, BlankSlate } from '../ui';

const SLATE = { icon: 'cube', title: 'No assets yet' };

export default function NoAssets() {
  const { navigate } = useNavigation();
  const hasTags = useMember().tagIds.length > 0;
  if (!useHasRole('manager')) {
    const message = hasTags
      ? 'Assets appear here once they carry one of your tags.'
      : 'You see the assets that share a tag with you. Ask your administrator for one.';
    return <BlankSlate {...SLATE} message={message} />;
  }
  return (
    <BlankSlate
      {...SLATE}
      message="Add your equipment one by one, or bring in the list that you already keep."
      action={{ label: 'Add asset', icon: 'add', onPress: () => navigate('AssetEdit') }}
    >
      <ActionButton
        kind="tinted"
        icon="document-text-outline"
        label="Import from CSV"
        onPress={() => navigate('ImportAssets')}
      />
    </BlankSlate>
  );
}
