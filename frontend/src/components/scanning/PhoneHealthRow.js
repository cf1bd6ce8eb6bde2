import { useNavigation } from '@react-navigation/native';
import { usePhoneHealth } from '../../hooks/scanning/usePhoneHealth';
import { Pill, Row } from '../ui';

/** The row of Settings that sums up this phone's scanning and leads to the details. */
export default function PhoneHealthRow() {
  const navigation = useNavigation();
  const { icon, tone, title, problems } = usePhoneHealth();
  return (
    <Row
      icon={icon}
      tone={tone}
      label="Phone health"
      detail={title}
      trailing={problems.length > 0 ? <Pill tone="warn" label={`${problems.length} to fix`} /> : undefined}
      onPress={() => navigation.navigate('ThisPhone')}
    />
  );
}
