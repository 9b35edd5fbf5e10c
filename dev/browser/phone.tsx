import './phone.css';
import {App} from '@stockslip/app/src/App';
import {listenToKeys} from '@stockslip/web/src/desk/keys';
import {pageAt} from '@stockslip/web/src/desk/page';
import {createRoot} from 'react-dom/client';
import {browserDevices} from './browserDevices';
import {Panels} from './panels/Panels';
import {setTextSize} from './standIns/textSize';

const fontScale = localStorage.getItem('fontScale');
if (fontScale) setTextSize(Number(fontScale));

// The phone app has no mouse, keyboard or address bar. As anything else, the app gets the real ones.
const inBrowser = Boolean(window.parent.document.documentElement.dataset.as);
if (inBrowser) void import('../../web/src/desk/pointer.css');
const devices = inBrowser
  ? {...browserDevices, keys: listenToKeys(), page: pageAt('/phone.html#/')}
  : browserDevices;

createRoot(document.getElementById('root')!).render(<App devices={devices} />);

// The panels are drawn in the outer page but run here, where they share state with the stand-ins.
const panels = window.parent.document.getElementById('panels');
if (panels) {
  const root = createRoot(panels);
  root.render(<Panels />);
  window.addEventListener('pagehide', () => root.unmount());
}
