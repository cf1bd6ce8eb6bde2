import Icon from './Icon';
import Row from './Row';

/** One of several rows to choose from, ticked when `chosen`. */
export default function RadioRow({ chosen, ...row }) {
  const tick = chosen ? <Icon name="checkmark" tone="brand" size={22} /> : null;
  return <Row role="radio" aria-checked={chosen} trailing={tick} {...row} />;
}
