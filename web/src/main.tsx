import './withoutEval';
import './page.css';
import './desk/pointer.css';
import {App} from '@stockslip/app/src/App';
import {i18n} from '@stockslip/app/src/locales/i18n';
import {createRoot} from 'react-dom/client';
import {refuseStrayDrops} from './devices/drops';
import {createWebDevices} from './webDevices';

refuseStrayDrops();
i18n.on(
  'languageChanged',
  language => (document.documentElement.lang = language),
);

createRoot(document.getElementById('root')!).render(
  <App devices={createWebDevices()} />,
);
