import { useWindowDimensions } from 'react-native';
import styles from './phoneFrame.module.css';

const SCREEN = { width: 390, height: 844 };
const BEZEL = 11;
const MARGIN = 20;
const MOST_OF_WINDOW_WIDTH = 0.34;
const BODY = { width: SCREEN.width + 2 * BEZEL, height: SCREEN.height + 2 * BEZEL };

/** The app in a phone that shrinks to fit. `onBoot` gets its simulation each time that the app starts. */
export default function PhoneFrame({ onBoot }) {
  const { width, height } = useWindowDimensions();
  const scale = Math.min(1, (height - 2 * MARGIN) / BODY.height, (width * MOST_OF_WINDOW_WIDTH) / BODY.width);

  return (
    <div className={styles.stand} style={{ width: BODY.width * scale, height: BODY.height * scale }}>
      <div className={styles.body} style={{ ...BODY, padding: BEZEL, transform: `scale(${scale})` }}>
        <iframe
          title="Phone"
          src="/?framed"
          style={SCREEN}
          onLoad={({ target }) => onBoot(target.contentWindow.picketSimulation)}
        />
      </div>
    </div>
  );
}
