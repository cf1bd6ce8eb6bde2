import { seesNothing } from '@picket/core';
import { useNavigation } from '@react-navigation/native';
import { ASK_FOR_A_TAG } from '../../constants/roles';
import { useHasRole, useMember } from '../../context/SessionContext';
import { ActionButton, BlankSlate } from '../ui';

const SLATE = { icon: 'cube', title: 'No assets yet' };

export default function NoAssets() {
  const { navigate } = useNavigation();
  const member = useMember();
  if (!useHasRole('manager')) {
    const message = seesNothing(member)
      ? ASK_FOR_A_TAG
      : 'Assets appear here once they carry one of your tags.';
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
