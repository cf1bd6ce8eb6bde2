import { createPortal } from 'react-dom';
import { useStore } from 'zustand';
import { useThemeVariables } from '../browser/useThemeVariables.js';
import FilePicker from './FilePicker.js';
import HeadsUp from './HeadsUp.js';
import HomeScreen from './HomeScreen.js';
import PermissionPrompt from './PermissionPrompt.js';
import ShareSheet from './ShareSheet.js';
import StatusBar from './StatusBar.js';
import SystemSettings from './SystemSettings.js';
import styles from './screen.module.css';

export const SYSTEM_INSETS = { top: 50, right: 0, bottom: 24, left: 0 };

/** All that the phone's own system draws over an app. It lies above the app's dialogs too. */
export default function SystemUi({ phone, framed }) {
  const theme = useThemeVariables();
  const { foreground, airplane, bluetooth, pushes, prompt, settingsOpen, pickerOpen, shared } =
    useStore(phone);

  return createPortal(
    <div className={styles.system} style={theme} data-foreground={foreground} data-framed={framed}>
      {!foreground && <HomeScreen phone={phone} pushes={pushes} />}
      {prompt && <PermissionPrompt phone={phone} kind={prompt} />}
      {settingsOpen && <SystemSettings phone={phone} />}
      {pickerOpen && <FilePicker phone={phone} />}
      {shared.length > 0 && (
        <ShareSheet item={shared.at(-1)} onClose={() => phone.setState({ shared: [] })} />
      )}
      {framed && <StatusBar airplane={airplane} bluetooth={bluetooth} />}
      {foreground && <HeadsUp phone={phone} pushes={pushes} />}
      {framed && (
        <button
          className={styles.homeBar}
          aria-label="Go to the home screen"
          onClick={() => phone.setState({ foreground: false })}
        />
      )}
    </div>,
    document.body,
  );
}
