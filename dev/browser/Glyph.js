import Icon from '@picket/frontend/src/components/ui/Icon.js';

/** One of the app's icons, in the colour of the text around it. */
export default function Glyph({ name, size = 18 }) {
  return <Icon name={name} size={size} color="currentColor" />;
}
