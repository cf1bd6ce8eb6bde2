import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import AssetRow from '../../components/assets/AssetRow';

/** A list's `renderItem` for rows that open their asset. */
export function useAssetRows() {
  const navigation = useNavigation();
  const open = useCallback(({ id }) => navigation.navigate('AssetDetail', { assetId: id }), [navigation]);
  return useCallback(({ item }) => <AssetRow asset={item} onPress={open} />, [open]);
}
