import { useNavigation } from '@react-navigation/native';
import { useAssets } from '../../context/OrgDataContext';
import { isConfirmed } from '../../sync/listContents';
import AssetRow from '../assets/AssetRow';
import { Row, Section } from '../ui';

/** An alert's asset as it is now, which leads to its page. */
export default function AlertAsset({ alert: { assetId, assetName } }) {
  const navigation = useNavigation();
  const asset = useAssets(({ byId }) => byId.get(assetId));
  const listIsCurrent = useAssets(isConfirmed);
  if (!asset && !listIsCurrent) return null;

  return (
    <Section title="The asset now" bare={Boolean(asset)}>
      {asset ? (
        <AssetRow asset={asset} onPress={() => navigation.navigate('AssetDetail', { assetId })} />
      ) : (
        <Row icon="trash" tone="quiet" label={assetName} detail="This asset has been deleted" />
      )}
    </Section>
  );
}
