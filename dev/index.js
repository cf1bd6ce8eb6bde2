import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { startPhone, startScriptedPhone } from './browser/startPhone.js';
import Simulator from './simulator/Simulator.js';

/** The simulator shows the app in an iframe of this same page, so that its dialogs stay on the phone. */
function chooseRoot() {
  if (globalThis.picketPreset) return startScriptedPhone(globalThis.picketPreset);
  if (window.frameElement) return startPhone({ framed: true });

  const roomy = window.matchMedia('(min-width: 900px)');
  roomy.onchange = () => window.location.reload();
  return roomy.matches ? Simulator : startPhone({ framed: false });
}

registerRootComponent(chooseRoot());
