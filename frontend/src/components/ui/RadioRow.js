import Icon from './Icon';
import Row from './Row';

/** One of several rows to choose from. */
export default function RadioRow({ chosen, ...row }) {
  const tone = chosen ? 'brand' : 'quiet';
  const mark = <Icon name={chosen ? 'checkmark-circle' : 'ellipse-outline'} tone={tone} size={24} />;
  return <Row role="radio" aria-checked={chosen} tone={tone} trailing={mark} {...row} />;
}
