import { noticeTarget, targetOfAppLink } from '@picket/core';
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useAssets } from '../../context/OrgDataContext';
import { useAdapters } from '../../context/RuntimeContext';

/** Opens the alert that a tapped push or a mail's link names, on top of the Alerts list. */
export function useNoticeOpening() {
  const { push, links } = useAdapters();
  const navigation = useNavigation();

  useEffect(() => {
    function open(target) {
      if (!target) return;
      const screen = target.alertId ? 'AlertDetail' : 'AlertGroup';
      navigation.navigate('AlertsTab', { screen, params: target, initial: false });
    }
    const stops = [
      push.onOpen((data) => open(noticeTarget(data))),
      links.onOpen((url) => open(targetOfAppLink(url))),
    ];
    return () => stops.forEach((stop) => stop());
  }, [push, links, navigation]);

  // A push that arrives proves that the network is back, so its alert need not wait for the next try.
  const reconnect = useAssets(({ offline, retry }) => offline && retry);
  useEffect(() => (reconnect ? push.onReceive(() => reconnect()) : undefined), [push, reconnect]);
}
