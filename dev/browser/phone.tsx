import './phone.css';
import {App} from '@stockslip/app/src/App';
import {createRoot} from 'react-dom/client';
import {browserDevices} from './browserDevices';
import {Panels} from './panels/Panels';
import {setTextSize} from './standIns/textSize';

const fontScale = localStorage.getItem('fontScale');
if (fontScale) setTextSize(Number(fontScale));

createRoot(document.getElementById('root')!).render(
  <App devices={browserDevices} />,
);

// The panels are drawn in the outer page but run here, where they share state with the stand-ins.
const panels = window.parent.document.getElementById('panels');
if (panels) {
  const root = createRoot(panels);
  root.render(<Panels />);
  window.addEventListener('pagehide', () => root.unmount());
}
