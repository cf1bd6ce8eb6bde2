import { Banner } from '../ui';

/** A reason why the phone cannot listen, with the button that mends it. */
export default function ProblemBanner({ problem: { icon, title, message, action }, style }) {
  return (
    <Banner
      tone="warn"
      icon={icon}
      title={title}
      message={message}
      action={action && { label: action.label, onPress: action.run }}
      style={style}
    />
  );
}
