import './phone.css';
import '../../web/src/desk/pointer.css';
import {App} from '@stockslip/app/src/App';
import {createRoot} from 'react-dom/client';
import {listenToKeys} from '../../web/src/desk/keys';
import {pageAt} from '../../web/src/desk/page';
import {browserDevices} from './browserDevices';
import {Panels} from './panels/Panels';
import {setTextSize} from './standIns/textSize';

const fontScale = localStorage.getItem('fontScale');
if (fontScale) setTextSize(Number(fontScale));

// The phone app has no keyboard or address bar. As anything else, the app gets the real ones.
const devices = window.parent.document.documentElement.dataset.as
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
